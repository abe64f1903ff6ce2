import { readFile } from "node:fs/promises";
import path from "node:path";
import type { StampProofFile } from "@/models/stamp-api";
import { readChainRpcUrl } from "@/server/config";
import { describeError } from "@/server/describe-error";
import { runCommand } from "@/server/process-lifecycle";
import { parseProofFile } from "@/server/proof/parse-proof-file";
import { verifyProof, type VerifiedAnchor } from "@/server/proof/verify-proof";

const USAGE = "Usage: CHAIN_RPC_URL=<url> npm run verify -- PHOTO PROOF";

function readArgumentFile(filePath: string): Promise<Buffer> {
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  return readFile(path.resolve(process.env.INIT_CWD ?? ".", filePath));
}

function formatResult({ sha256, takenAt, lat, lon, chainId, txHash }: StampProofFile, anchor: VerifiedAnchor): string {
  return [
    "Verified: this photo, with the stated time and place, existed when the block was made.",
    `Block time:    ${anchor.blockTime.toISOString()}`,
    `Block:         ${anchor.blockNumber} on chain ${chainId}`,
    `Confirmations: ${anchor.confirmationCount}`,
    `Transaction:   ${txHash}`,
    `SHA-256:       ${sha256}`,
    `Stated time:   ${takenAt ?? "none"}`,
    `Stated place:  ${lat === null ? "none" : `${lat}, ${lon}`}`,
  ].join("\n");
}

runCommand(async () => {
  const [photoPath, proofPath, ...extraArguments] = process.argv.slice(2);
  if (!photoPath || !proofPath || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  const chainRpcUrl = readChainRpcUrl(process.env);
  try {
    const proofFile = parseProofFile(await readArgumentFile(proofPath));
    const anchor = await verifyProof(await readArgumentFile(photoPath), proofFile, chainRpcUrl);
    console.log(formatResult(proofFile, anchor));
  } catch (error) {
    throw new Error(`Not verified: ${describeError(error)}`, { cause: error });
  }
});
