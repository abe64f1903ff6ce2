import { createTestClient, http, publicActions, walletActions } from "viem";
import { privateKeyToAccount } from "viem/accounts";
import { onTestFinished } from "vitest";
import { ANVIL_PRIVATE_KEY, startAnvil } from "@/dev/server/anvil";

/** Starts a chain that is stopped when the current test finishes. `client` signs with the server's key. */
export async function startTestChain(anvilArguments = []) {
  const anvil = await startAnvil(anvilArguments);
  onTestFinished(anvil.stop);
  const account = privateKeyToAccount(ANVIL_PRIVATE_KEY);
  const client = createTestClient({ mode: "anvil", account, transport: http(anvil.url) })
    .extend(publicActions)
    .extend(walletActions);
  return {
    chainRpcUrl: anvil.url,
    client,
    countTransactions: () => client.getTransactionCount({ address: account.address, blockTag: "pending" }),
  };
}
