import { BaseError } from "viem";

/** Returns a message that is safe to log: viem's full message holds the RPC URL, which often embeds an API key. */
export function describeError(error: unknown): string {
  if (error instanceof BaseError) {
    return ["Chain RPC error:", error.shortMessage.split("\n")[0], error.details].filter(Boolean).join(" ");
  }
  // A refused connection to a host with several addresses has an empty message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join("; ");
  }
  return error instanceof Error ? error.message : String(error);
}
