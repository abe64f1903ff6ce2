import { parseGwei, type Hex } from "viem";
import { z } from "zod";

export interface ServerConfig {
  databaseUrl: string;
  chainRpcUrl: string;
  chainPrivateKey: Hex;
  host: string;
  port: number;
  trustProxy: string | false;
  rateLimitPerMinute: number;
  batchIntervalMs: number;
  maxFeePerGas: bigint;
  confirmationDepth: number;
  logLevel: string;
}

export type Environment = Record<string, string | undefined>;

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL"),
  CHAIN_RPC_URL: z.url({ protocol: /^https?$/, error: "Expected an http:// or https:// URL" }),
  CHAIN_PRIVATE_KEY: z.templateLiteral(["0x", z.string().regex(/^[0-9a-fA-F]{64}$/)], "Expected 0x and 64 hex digits"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(10_000),
  BATCH_INTERVAL_SECONDS: z.coerce.number().positive().default(60),
  MAX_FEE_GWEI: z
    .string()
    .regex(/^\d+(\.\d{1,9})?$/, "Expected a decimal number with at most 9 decimal places")
    .transform((gwei) => parseGwei(gwei))
    .pipe(z.bigint().positive())
    .prefault("5"),
  CONFIRMATION_DEPTH: z.coerce.number().int().positive().default(12),
  LOG_LEVEL: z.enum(["error", "warn", "info", "silent"]).default("info"),
});

/** Throws one error that names every missing or invalid variable. It holds no values, because they can be secrets. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new Error(messages.join("\n"));
}

export function readServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    chainRpcUrl: variables.CHAIN_RPC_URL,
    chainPrivateKey: variables.CHAIN_PRIVATE_KEY,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY ?? false,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    batchIntervalMs: variables.BATCH_INTERVAL_SECONDS * 1000,
    maxFeePerGas: variables.MAX_FEE_GWEI,
    confirmationDepth: variables.CONFIRMATION_DEPTH,
    logLevel: variables.LOG_LEVEL,
  };
}

export function readChainRpcUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ CHAIN_RPC_URL: true }), environment).CHAIN_RPC_URL;
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readPort(environment: Environment): number {
  return parseEnvironment(environmentSchema.pick({ PORT: true }), environment).PORT;
}
