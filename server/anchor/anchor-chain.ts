import {
  BaseError,
  formatGwei,
  keccak256,
  NonceTooLowError,
  type FeeValuesEIP1559,
  type FeeValuesLegacy,
  type Hex,
  type PublicClient,
} from "viem";
import { privateKeyToAccount } from "viem/accounts";
import { assertChainId, countConfirmations, createChainClient, findReceipt } from "@/server/chain-client";
import type { ServerConfig } from "@/server/config";
import type { SignedTransaction } from "@/server/database/batch-queries";

/**
 * - `unmined`: its nonce is unused.
 * - `confirming`: it, or another transaction with its nonce, is mined but not yet at the confirmation depth.
 * - `confirmed`: it has a receipt at the confirmation depth.
 * - `replaced`: another transaction used its nonce at the confirmation depth, so it can never be mined.
 */
type TransactionState = "unmined" | "confirming" | "confirmed" | "replaced";

export interface AnchorChain {
  signTransaction: (merkleRoot: Hex) => Promise<SignedTransaction>;
  sendTransaction: (transaction: SignedTransaction) => Promise<void>;
  getTransactionState: (transaction: SignedTransaction) => Promise<TransactionState>;
}

type ChainConfig = Pick<ServerConfig, "chainRpcUrl" | "chainPrivateKey" | "maxFeePerGas" | "confirmationDepth">;

function assertFeeWithinCeiling(feePerGas: bigint, maxFeePerGas: bigint): void {
  if (feePerGas > maxFeePerGas) {
    throw new Error(`The fee of ${formatGwei(feePerGas)} gwei exceeds MAX_FEE_GWEI (${formatGwei(maxFeePerGas)})`);
  }
}

async function chooseFees(client: PublicClient, maxFeePerGas: bigint): Promise<FeeValuesLegacy | FeeValuesEIP1559> {
  const { baseFeePerGas } = await client.getBlock();
  if (baseFeePerGas === null) {
    const gasPrice = await client.getGasPrice();
    assertFeeWithinCeiling(gasPrice, maxFeePerGas);
    return { gasPrice };
  }
  const maxPriorityFeePerGas = await client.estimateMaxPriorityFeePerGas();
  assertFeeWithinCeiling(baseFeePerGas + maxPriorityFeePerGas, maxFeePerGas);
  // Only the base fee and the tip are charged. Signing at the ceiling keeps the transaction valid as the base fee rises.
  return { maxFeePerGas, maxPriorityFeePerGas };
}

function isAlreadySentError(error: unknown): boolean {
  return error instanceof BaseError && NonceTooLowError.nodeMessage.test(error.details);
}

export function createAnchorChain(config: ChainConfig): AnchorChain {
  const client = createChainClient(config.chainRpcUrl);
  const account = privateKeyToAccount(config.chainPrivateKey);
  const { address } = account;

  async function isNonceUsed(nonce: number, blockNumber: bigint): Promise<boolean> {
    return blockNumber >= 0n && (await client.getTransactionCount({ address, blockNumber })) > nonce;
  }

  return {
    async signTransaction(merkleRoot) {
      const call = { to: address, data: merkleRoot };
      const fees = await chooseFees(client, config.maxFeePerGas);
      const [chainId, nonce, gas] = await Promise.all([
        client.getChainId(),
        client.getTransactionCount({ address }),
        client.estimateGas({ account: address, ...call }),
      ]);
      const serialized = await account.signTransaction({ ...call, ...fees, chainId, nonce, gas });
      return { chainId, nonce, hash: keccak256(serialized), serialized };
    },

    async sendTransaction({ serialized }) {
      try {
        await client.sendRawTransaction({ serializedTransaction: serialized });
      } catch (error) {
        if (!isAlreadySentError(error)) {
          throw error;
        }
      }
    },

    async getTransactionState({ chainId, nonce, hash }) {
      await assertChainId(client, chainId);
      // Read before the receipt, so that a transaction mined between the two calls is not mistaken for replaced.
      const latestBlockNumber = await client.getBlockNumber();
      const receipt = await findReceipt(client, hash);
      if (receipt) {
        return (await countConfirmations(client, receipt)) >= config.confirmationDepth ? "confirmed" : "confirming";
      }
      if (!(await isNonceUsed(nonce, latestBlockNumber))) {
        return "unmined";
      }
      const confirmedBlockNumber = latestBlockNumber - BigInt(config.confirmationDepth - 1);
      return (await isNonceUsed(nonce, confirmedBlockNumber)) ? "replaced" : "confirming";
    },
  };
}
