import { expect, test } from "vitest";
import { ANVIL_PRIVATE_KEY } from "@/dev/server/anvil";
import { readServerConfig } from "@/server/config";

const requiredVariables = {
  DATABASE_URL: "postgres://database.invalid/stamps",
  CHAIN_RPC_URL: "https://chain.invalid",
  CHAIN_PRIVATE_KEY: ANVIL_PRIVATE_KEY,
};

test("listens on loopback and trusts no proxy by default", () => {
  expect(readServerConfig(requiredVariables)).toMatchObject({ host: "127.0.0.1", trustProxy: false });
});

test("treats an empty variable as unset", () => {
  expect(readServerConfig({ ...requiredVariables, PORT: "" }).port).toBe(8787);
});

test("converts MAX_FEE_GWEI to wei", () => {
  expect(readServerConfig({ ...requiredVariables, MAX_FEE_GWEI: "0.05" }).maxFeePerGas).toBe(50_000_000n);
});

test.each([
  ["DATABASE_URL", "mysql://database.invalid"],
  ["CHAIN_RPC_URL", "wss://chain.invalid"],
  ["CHAIN_PRIVATE_KEY", ANVIL_PRIVATE_KEY.slice(2)],
  ["PORT", "eighty"],
  ["BATCH_INTERVAL_SECONDS", "-60"],
  ["MAX_FEE_GWEI", "0.0"],
  ["MAX_FEE_GWEI", "1,5"],
  ["CONFIRMATION_DEPTH", "1.5"],
])("names %s, but not its value, when it is %s", (name, value) => {
  const readInvalidConfig = () => readServerConfig({ ...requiredVariables, [name]: value });

  expect(readInvalidConfig).toThrow(`${name} is invalid`);
  expect(readInvalidConfig).not.toThrow(value);
});
