import { expect, onTestFinished, test, vi } from "vitest";
import { waitUntilListening } from "@/dev/server/listening-process";
import { spawnScript } from "@/dev/server/spawn-script";
import { buildDevEnvironment } from "@/dev/server/start-dev-server";
import { createEmptyDatabase, describeWithDatabase } from "@/server/test/database-suite";
import { runScript } from "@/server/test/run-script";
import {
  buildStampRequest,
  getStamp,
  postStamp,
  submitStamp,
  WAIT_OPTIONS,
  waitUntilConfirmed,
} from "@/server/test/stamp-requests";
import { startTcpProxy } from "@/server/test/tcp-proxy";
import { startTestChain } from "@/server/test/test-chain";

const RPC_API_KEY = "rpc-api-key";
const request = buildStampRequest();

async function startDependencies() {
  const { chainRpcUrl, countTransactions } = await startTestChain();
  const databaseProxy = await startTcpProxy(await createEmptyDatabase());
  const chainProxy = await startTcpProxy(`${chainRpcUrl}/?key=${RPC_API_KEY}`);
  const environment = { ...buildDevEnvironment(databaseProxy.url, chainProxy.url), LOG_LEVEL: "info" };
  return { environment, databaseProxy, chainProxy, countTransactions };
}

async function startServerProcess(environment) {
  const child = spawnScript("server/main.ts", environment);
  let log = "";
  child.stdout.on("data", (chunk) => (log += chunk));
  const server = await waitUntilListening(child);
  onTestFinished(server.stop);
  const waitForLog = (expected) => vi.waitFor(() => expect(log).toContain(expected), WAIT_OPTIONS);
  return { ...server, child, getLog: () => log, waitForLog };
}

test("the server names each missing variable and exits with 1", async () => {
  const result = await runScript("server/main.ts", { DATABASE_URL: "", CHAIN_RPC_URL: "", CHAIN_PRIVATE_KEY: "" });

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toContain("DATABASE_URL is not set\nCHAIN_RPC_URL is not set\nCHAIN_PRIVATE_KEY is not set");
});

describeWithDatabase("server process", () => {
  test("accepts stamps while the chain is down and confirms them when it is back", async () => {
    const { environment, chainProxy, countTransactions } = await startDependencies();
    chainProxy.startOutage();
    const server = await startServerProcess(environment);
    const { txRef } = await submitStamp(server.url, request);
    await server.waitForLog("Anchor step failed");
    expect((await getStamp(server.url, txRef)).status).toBe("pending");

    chainProxy.endOutage();
    await waitUntilConfirmed(server.url, txRef);

    expect(await countTransactions()).toBe(1);
  });

  test("responds with 503 and Retry-After while the database is down", async () => {
    const { environment, databaseProxy } = await startDependencies();
    const server = await startServerProcess(environment);

    databaseProxy.startOutage();

    for (const response of [await postStamp(server.url, request), await fetch(`${server.url}/health`)]) {
      expect(response.status).toBe(503);
      expect(response.headers.get("retry-after")).toBe("5");
    }
  });

  test("confirms an accepted stamp when the database is back", async () => {
    const { environment, databaseProxy, countTransactions } = await startDependencies();
    const server = await startServerProcess(environment);
    const { txRef } = await submitStamp(server.url, request);
    await server.waitForLog("signed");
    databaseProxy.startOutage();
    await server.waitForLog("Anchor step failed");

    databaseProxy.endOutage();
    await waitUntilConfirmed(server.url, txRef);

    expect(await countTransactions()).toBe(1);
  });

  test("names DATABASE_URL and exits with 1 when the database is down at startup", async () => {
    const { environment, databaseProxy } = await startDependencies();
    databaseProxy.startOutage();

    const result = await runScript("server/main.ts", environment);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain("Cannot migrate the database at DATABASE_URL");
  });

  test("sends one transaction when two instances share a database", async () => {
    const { environment, countTransactions } = await startDependencies();
    const [first, second] = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);

    const { txRef } = await submitStamp(first.url, request);
    await waitUntilConfirmed(second.url, txRef);
    await Promise.all([first.stop(), second.stop()]);

    expect(await countTransactions()).toBe(1);
  });

  test("returns the proof when a confirmed stamp is submitted again after a restart", async () => {
    const { environment } = await startDependencies();
    const server = await startServerProcess(environment);
    const { txRef } = await submitStamp(server.url, request);
    const expected = await waitUntilConfirmed(server.url, txRef);
    await server.stop();

    const restartedServer = await startServerProcess(environment);

    expect(await (await postStamp(restartedServer.url, request)).json()).toEqual(expected);
  });

  test("logs no coordinates and no secrets", async () => {
    const { environment, databaseProxy, chainProxy } = await startDependencies();
    const server = await startServerProcess(environment);

    chainProxy.startOutage();
    await postStamp(server.url, request);
    await postStamp(server.url, { ...request, sha256: "invalid" });
    await fetch(`${server.url}/unknown?lat=${request.lat}`);
    await server.waitForLog("Anchor step failed");
    databaseProxy.startOutage();
    await postStamp(server.url, request);
    await server.waitForLog("Request failed");

    for (const value of [request.lat, request.lon, RPC_API_KEY, environment.CHAIN_PRIVATE_KEY]) {
      expect(server.getLog()).not.toContain(String(value));
    }
  });

  test("exits with 0 on SIGTERM", async () => {
    const { environment } = await startDependencies();
    const server = await startServerProcess(environment);
    await submitStamp(server.url, request);

    await server.stop();

    expect(server.child.exitCode).toBe(0);
  });
});
