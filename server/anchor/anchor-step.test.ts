import { parseEther, parseGwei } from "viem";
import { expect, test, vi } from "vitest";
import { buildDevEnvironment } from "@/dev/server/start-dev-server";
import { buildStampProofFile } from "@/models/stamp-api";
import { createAnchorChain } from "@/server/anchor/anchor-chain";
import { runAnchorStep } from "@/server/anchor/anchor-step";
import { readServerConfig } from "@/server/config";
import { findUnconfirmedBatch } from "@/server/database/batch-queries";
import { findOrCreateStamp, findStamp } from "@/server/database/stamp-queries";
import { computeSubmissionDigest } from "@/server/proof/submission-digest";
import { verifyProof } from "@/server/proof/verify-proof";
import { createMigratedDatabase, describeWithDatabase } from "@/server/test/database-suite";
import { runScript } from "@/server/test/run-script";
import { buildStampRequest, WAIT_OPTIONS } from "@/server/test/stamp-requests";
import { startTestChain } from "@/server/test/test-chain";

const ONE_HOUR_MS = 3_600_000;

/** A database with one pending stamp, a chain, and a worker that the test steps itself. */
async function createFixture({ settings = {}, anvilArguments = [], batchIntervalMs = 0 } = {}) {
  const { databaseUrl, pool } = await createMigratedDatabase();
  const testChain = await startTestChain(anvilArguments);
  const environment = { ...buildDevEnvironment(databaseUrl, testChain.chainRpcUrl), ...settings };
  const chain = createAnchorChain(readServerConfig(environment));
  const addStamp = (photoContent) => findOrCreateStamp(pool, computeSubmissionDigest(buildStampRequest(photoContent)));
  const runStep = () => runAnchorStep(pool, chain, batchIntervalMs);
  const runUntil = (expected) => vi.waitUntil(async () => (await runStep()) === expected, WAIT_OPTIONS);
  const { txRef } = await addStamp("photo");
  const getStamp = () => findStamp(pool, txRef);
  return { ...testChain, environment, pool, chain, addStamp, getStamp, runStep, runUntil };
}

describeWithDatabase("runAnchorStep", () => {
  test("anchors every pending stamp in one transaction", async () => {
    const { addStamp, runUntil, pool, chainRpcUrl, countTransactions } = await createFixture();
    const photoContents = ["roof", "gutter", "chimney", "attic"];
    const stamps = await Promise.all(photoContents.map(addStamp));

    await runUntil("confirmed");

    for (const [index, photoContent] of photoContents.entries()) {
      const stamp = await findStamp(pool, stamps[index].txRef);
      const proofFile = buildStampProofFile(buildStampRequest(photoContent), stamp);
      expect(await verifyProof(Buffer.from(photoContent), proofFile, chainRpcUrl)).toMatchObject({ blockNumber: 1n });
    }
    expect(await countTransactions()).toBe(1);
  });

  test("publishes only the Merkle root", async () => {
    const { runUntil, pool, client } = await createFixture();

    await runUntil("sent");

    const { merkleRoot, transaction } = await findUnconfirmedBatch(pool);
    await runUntil("confirmed");
    expect(await client.getTransaction({ hash: transaction.hash })).toMatchObject({ input: merkleRoot, value: 0n });
  });

  test("is idle when no stamp is pending", async () => {
    const { runUntil, runStep } = await createFixture();
    await runUntil("confirmed");

    expect(await runStep()).toBe("idle");
  });

  test("puts a stamp that arrives during a batch in the next batch", async () => {
    const { addStamp, runUntil, pool } = await createFixture();
    await runUntil("batched");
    const { txRef } = await addStamp("late photo");

    await runUntil("confirmed");
    expect((await findStamp(pool, txRef)).status).toBe("pending");

    await runUntil("confirmed");
    expect((await findStamp(pool, txRef)).status).toBe("confirmed");
  });

  test("starts no second batch within the batch interval", async () => {
    const { addStamp, runUntil, runStep, pool } = await createFixture({ batchIntervalMs: ONE_HOUR_MS });
    await runUntil("confirmed");
    await addStamp("second photo");
    expect(await runStep()).toBe("idle");

    await pool.query("UPDATE batches SET signed_at = signed_at - interval '1 hour'");

    expect(await runStep()).toBe("batched");
  });

  test.each([
    ["creating the batch", "batched"],
    ["signing the transaction", "signTransaction"],
    ["storing the transaction", "signed"],
    ["sending the transaction", "sendTransaction"],
    ["confirming the batch", "confirmed"],
  ])("sends one transaction when the worker is killed after %s", async (_description, crashPoint) => {
    const { environment, runStep, getStamp, countTransactions } = await createFixture();

    const { signal } = await runScript("server/test/crashing-worker.ts", environment, [crashPoint]);
    expect(signal).toBe("SIGKILL");
    await vi.waitUntil(
      async () => (await runStep()) === "idle" && (await getStamp()).status === "confirmed",
      WAIT_OPTIONS,
    );

    expect(await countTransactions()).toBe(1);
  });

  test("is idle while another instance holds the lock", async () => {
    const { pool, chain, runUntil, runStep } = await createFixture();
    await runUntil("batched");
    let concurrentResult;
    async function signTransaction(merkleRoot) {
      concurrentResult = await runStep();
      return chain.signTransaction(merkleRoot);
    }

    expect(await runAnchorStep(pool, { ...chain, signTransaction }, 0)).toBe("signed");
    expect(concurrentResult).toBe("idle");
  });

  test("stores no transaction after losing the lock", async () => {
    const { pool, chain, runUntil } = await createFixture();
    await runUntil("batched");
    async function signTransaction(merkleRoot) {
      await pool.query(`
        SELECT pg_terminate_backend(pid, 5000) FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE locktype = 'advisory' AND datname = current_database()`);
      return chain.signTransaction(merkleRoot);
    }

    await expect(runAnchorStep(pool, { ...chain, signTransaction }, 0)).rejects.toThrow(/connection/i);
    expect((await findUnconfirmedBatch(pool)).transaction).toBeNull();
  });

  test("accepts that the node already has the transaction", async () => {
    const { runUntil, runStep, countTransactions } = await createFixture({ anvilArguments: ["--no-mining"] });
    await runUntil("sent");

    expect(await runStep()).toBe("sent");
    expect(await countTransactions()).toBe(1);
  });

  test("resends the same transaction after the node drops it", async () => {
    const { runUntil, getStamp, pool, client } = await createFixture({ anvilArguments: ["--no-mining"] });
    await runUntil("sent");
    const { hash } = (await findUnconfirmedBatch(pool)).transaction;

    await client.dropTransaction({ hash });
    await client.setAutomine(true);
    await runUntil("confirmed");

    expect((await getStamp()).txHash).toBe(hash);
  });

  test("confirms only at CONFIRMATION_DEPTH", async () => {
    const { runUntil, runStep, getStamp, client } = await createFixture({
      settings: { CONFIRMATION_DEPTH: "3" },
      anvilArguments: ["--no-mining"],
    });
    await runUntil("sent");

    await client.mine({ blocks: 2 });
    await runStep();
    expect((await getStamp()).status).toBe("pending");

    await client.mine({ blocks: 1 });
    await runStep();
    expect((await getStamp()).status).toBe("confirmed");
  });

  test("resends a transaction that a reorganization removed", async () => {
    const { runUntil, runStep, client } = await createFixture({ settings: { CONFIRMATION_DEPTH: "3" } });
    const snapshotId = await client.snapshot();
    await runUntil("sent");
    await runUntil("idle");

    await client.revert({ id: snapshotId });

    expect(await runStep()).toBe("sent");
  });

  test("signs again only once another transaction has used its nonce at CONFIRMATION_DEPTH", async () => {
    const { runUntil, runStep, client } = await createFixture({
      settings: { CONFIRMATION_DEPTH: "2" },
      anvilArguments: ["--no-mining"],
    });
    await runUntil("signed");
    await client.sendTransaction({ to: client.account.address, chain: null });

    await client.mine({ blocks: 1 });
    expect(await runStep()).toBe("idle");
    await client.mine({ blocks: 1 });
    expect(await runStep()).toBe("discarded");

    await runUntil("sent");
    await client.mine({ blocks: 2 });
    expect(await runStep()).toBe("confirmed");
  });

  test("signs nothing until the fee falls below MAX_FEE_GWEI", async () => {
    const { runUntil, runStep, client } = await createFixture({ anvilArguments: ["--base-fee", `${parseGwei("80")}`] });
    await runUntil("batched");
    await expect(runStep()).rejects.toThrow("exceeds MAX_FEE_GWEI (5)");

    await client.setNextBlockBaseFeePerGas({ baseFeePerGas: parseGwei("1") });
    await client.mine({ blocks: 1 });
    await runUntil("confirmed");

    const { transactions } = await client.getBlock({ includeTransactions: true });
    expect(transactions).toMatchObject([{ maxFeePerGas: parseGwei("5") }]);
  });

  test("resumes once an empty account is funded", async () => {
    const { runUntil, runStep, client, countTransactions } = await createFixture();
    await client.setBalance({ address: client.account.address, value: 0n });
    await runUntil("signed");
    await expect(runStep()).rejects.toThrow(/insufficient funds/i);

    await client.setBalance({ address: client.account.address, value: parseEther("1") });
    await runUntil("confirmed");

    expect(await countTransactions()).toBe(1);
  });

  test("anchors on a chain without EIP-1559", async () => {
    const { runUntil, getStamp, client } = await createFixture({
      anvilArguments: ["--hardfork", "berlin", "--chain-id", "1337"],
    });

    await runUntil("confirmed");

    const { txHash } = await getStamp();
    expect(await client.getTransaction({ hash: txHash })).toMatchObject({ type: "legacy", chainId: 1337 });
  });

  test("refuses to continue a batch on a different chain", async () => {
    const { runUntil, pool, environment } = await createFixture();
    await runUntil("signed");
    const { chainRpcUrl } = await startTestChain(["--chain-id", "1337"]);
    const otherChain = createAnchorChain(readServerConfig({ ...environment, CHAIN_RPC_URL: chainRpcUrl }));

    await expect(runAnchorStep(pool, otherChain, 0)).rejects.toThrow("CHAIN_RPC_URL serves chain 1337");
  });
});
