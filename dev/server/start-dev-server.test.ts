import path from "node:path";
import { zeroHash } from "viem";
import { expect, onTestFinished, test, vi } from "vitest";
import { ANVIL_CHAIN_ID } from "@/dev/server/anvil";
import { startDevServer } from "@/dev/server/start-dev-server";
import { findUnconfirmedBatch, insertBatch, saveBatchTransaction } from "@/server/database/batch-queries";
import { createEmptyDatabase, createMigratedDatabase, describeWithDatabase } from "@/server/test/database-suite";
import { buildStampRequest, submitStamp, waitUntilConfirmed } from "@/server/test/stamp-requests";

async function startTestServer(databaseUrl) {
  const server = await startDevServer({ databaseUrl });
  onTestFinished(server.stop);
  return server;
}

describeWithDatabase("startDevServer", () => {
  test("confirms stamps although a transaction for a previous chain is stored", async () => {
    const { databaseUrl, pool } = await createMigratedDatabase();
    await insertBatch(pool, [], { root: zeroHash, proofs: [] });
    const { id } = await findUnconfirmedBatch(pool);
    await saveBatchTransaction(pool, id, { chainId: ANVIL_CHAIN_ID, nonce: 7, hash: zeroHash, serialized: "0x" });
    const { url } = await startTestServer(databaseUrl);

    const { txRef } = await submitStamp(url, buildStampRequest());

    expect(await waitUntilConfirmed(url, txRef)).toMatchObject({ chainId: ANVIL_CHAIN_ID });
  });

  test.each(["OPTIONS", "POST"])("allows only loopback origins on %s", async (method) => {
    const { url } = await startTestServer(await createEmptyDatabase());
    async function getAllowedOrigin(origin) {
      const response = await fetch(`${url}/stamps`, { method, headers: { origin } });
      return response.headers.get("access-control-allow-origin");
    }

    expect(await getAllowedOrigin("http://localhost:8081")).toBe("http://localhost:8081");
    expect(await getAllowedOrigin("http://127.0.0.1:4000")).toBe("http://127.0.0.1:4000");
    expect(await getAllowedOrigin("http://localhost.example.com")).toBeNull();
  });

  test("explains how to get anvil when ANVIL_PATH does not exist", async () => {
    vi.stubEnv("ANVIL_PATH", path.join(__dirname, "missing-anvil"));
    onTestFinished(() => vi.unstubAllEnvs());

    await expect(startTestServer(await createEmptyDatabase())).rejects.toThrow(/ENOENT\n.*set ANVIL_PATH/);
  });
});
