import {
  createPublicClient,
  http,
  TransactionReceiptNotFoundError,
  type Hex,
  type PublicClient,
  type TransactionReceipt,
} from "viem";

export function createChainClient(chainRpcUrl: string): PublicClient {
  // A cached block number would miscount confirmations after a reorganization.
  return createPublicClient({ transport: http(chainRpcUrl), cacheTime: 0 });
}

export async function assertChainId(client: PublicClient, expectedChainId: number): Promise<void> {
  const chainId = await client.getChainId();
  if (chainId !== expectedChainId) {
    throw new Error(`The transaction is for chain ${expectedChainId}, but CHAIN_RPC_URL serves chain ${chainId}`);
  }
}

/** Returns undefined while the transaction is not in a block. */
export async function findReceipt(client: PublicClient, hash: Hex): Promise<TransactionReceipt | undefined> {
  try {
    return await client.getTransactionReceipt({ hash });
  } catch (error) {
    if (error instanceof TransactionReceiptNotFoundError) {
      return undefined;
    }
    throw error;
  }
}

/** A transaction in the latest block has one confirmation. */
export async function countConfirmations(client: PublicClient, receipt: TransactionReceipt): Promise<number> {
  return Number(await client.getTransactionConfirmations({ transactionReceipt: receipt }));
}
