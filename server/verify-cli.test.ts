import { hash } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { startAnvil } from "@/dev/server/anvil";
import { buildDevEnvironment } from "@/dev/server/start-dev-server";
import { buildStampProofFile } from "@/models/stamp-api";
import { createChainClient } from "@/server/chain-client";
import { readServerConfig } from "@/server/config";
import { verifyProof } from "@/server/proof/verify-proof";
import { startServer } from "@/server/start-server";
import { describeWithDatabase } from "@/server/test/database-suite";
import { runScript } from "@/server/test/run-script";
import { buildStampRequest, submitStamp, waitUntilConfirmed } from "@/server/test/stamp-requests";
import { createTemporaryDatabase, getTestDatabaseUrl } from "@/server/test/temporary-database";

const SCRIPT_PATH = "server/verify-cli.ts";
const photoBytes = Buffer.from([0xff, 0xd8, 0x00, 0xff, 0xd9]);
const changedPhotoBytes = Buffer.from([0xff, 0xd8, 0x01, 0xff, 0xd9]);
const otherBytes32 = `0x${"1".repeat(64)}`;

/** Stamps the photo, then stops the server and drops its database, which leaves only the chain. */
async function createProofFile(chainRpcUrl) {
  const database = await createTemporaryDatabase(getTestDatabaseUrl());
  const server = await startServer(readServerConfig(buildDevEnvironment(database.url, chainRpcUrl)));
  try {
    const request = buildStampRequest(photoBytes);
    const { txRef } = await submitStamp(server.url, request);
    return buildStampProofFile(request, await waitUntilConfirmed(server.url, txRef));
  } finally {
    await server.stop();
    await database.drop();
  }
}

test("verify prints its usage when an argument is missing", async () => {
  const result = await runScript(SCRIPT_PATH, {}, ["photo.jpg"]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("npm run verify -- PHOTO PROOF") });
});

test("verify requires CHAIN_RPC_URL", async () => {
  const result = await runScript(SCRIPT_PATH, { CHAIN_RPC_URL: "" }, ["photo.jpg", "proof.json"]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("CHAIN_RPC_URL is not set") });
});

describeWithDatabase("verification with the server off", () => {
  let anvil;
  let proofFile;

  beforeAll(async () => {
    anvil = await startAnvil();
    proofFile = await createProofFile(anvil.url);
  });

  afterAll(() => anvil?.stop());

  async function runVerify(bytes) {
    const directory = await mkdtemp(path.join(tmpdir(), "shotdocket-verify-"));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(path.join(directory, "Roof A_001.jpg"), bytes);
    await writeFile(path.join(directory, "proof.json"), JSON.stringify(proofFile));
    return runScript(SCRIPT_PATH, { CHAIN_RPC_URL: anvil.url, INIT_CWD: directory }, ["Roof A_001.jpg", "proof.json"]);
  }

  test("prints the block's time and exits with 0 for the stamped photo", async () => {
    const { timestamp } = await createChainClient(anvil.url).getBlock({ blockNumber: 1n });

    const result = await runVerify(photoBytes);

    expect(result.exitCode).toBe(0);
    expect(result.stdout).toContain(`Block time:    ${new Date(Number(timestamp) * 1000).toISOString()}`);
  });

  test("exits with 1 when one byte of the photo has changed", async () => {
    const result = await runVerify(changedPhotoBytes);

    expect(result).toMatchObject({ exitCode: 1, stdout: "" });
    expect(result.stderr).toContain("Not verified: The photo's SHA-256");
  });

  test("rejects a changed photo whose hash was written into the proof", async () => {
    const changedProofFile = { ...proofFile, sha256: hash("sha256", changedPhotoBytes) };

    await expect(verifyProof(changedPhotoBytes, changedProofFile, anvil.url)).rejects.toThrow("does not anchor");
  });

  test.each([
    ["a changed time", { takenAt: "2026-05-04T09:30:14.25+02:00" }, "does not anchor"],
    ["a removed time", { takenAt: null }, "does not anchor"],
    ["a changed latitude", { lat: 48.208490001 }, "does not anchor"],
    ["a changed longitude", { lon: -16.37208 }, "does not anchor"],
    ["removed coordinates", { lat: null, lon: null }, "does not anchor"],
    ["a changed salt", { proof: { salt: otherBytes32, path: [] } }, "does not anchor"],
    ["an unknown transaction", { txHash: otherBytes32 }, "has no mined transaction"],
    ["another chain", { chainId: 1 }, "is for chain 1, but CHAIN_RPC_URL serves chain 31337"],
  ])("rejects a proof with %s", async (_description, change, expectedMessage) => {
    await expect(verifyProof(photoBytes, { ...proofFile, ...change }, anvil.url)).rejects.toThrow(expectedMessage);
  });
});
