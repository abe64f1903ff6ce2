import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { createControls } from "@/dev/fakes/controls";
import { createFakeStampService } from "@/dev/fakes/fake-stamp-service";
import { startDevServer } from "@/dev/server/start-dev-server";
import { stampResponseSchema } from "@/models/stamp-api";
import { createHttpStampService } from "@/platform/phone/http-stamp-service";
import { StampHttpError } from "@/platform/stamp-service";
import { describeWithDatabase } from "@/server/test/database-suite";
import { createTemporaryDatabase, getTestDatabaseUrl } from "@/server/test/temporary-database";
import { nodeCryptography } from "@/test/node-platform";

const HASH = "a".repeat(64);
const TIME = "2026-05-12T09:30:15.250-06:00";
const LOCATION = { lat: 39.7392, lon: -104.9903 };

function defineContractTests(getService) {
  test("the same submission gives the same txRef", async () => {
    const { txRef } = await getService().submit(HASH, TIME, LOCATION);

    expect((await getService().submit(HASH, TIME, LOCATION)).txRef).toBe(txRef);
  });

  test.each([
    ["another hash", "b".repeat(64), TIME, LOCATION],
    ["no time", HASH, null, LOCATION],
    ["a time without an offset", HASH, "2026-05-12T09:30:15", LOCATION],
    ["no location", HASH, TIME, null],
  ])("a submission with %s gives another txRef", async (_description, hash, time, location) => {
    const { txRef } = await getService().submit(HASH, TIME, LOCATION);

    expect((await getService().submit(hash, time, location)).txRef).not.toBe(txRef);
  });

  test("a submitted stamp becomes confirmed under the same txRef", async () => {
    const { txRef } = await getService().submit("c".repeat(64), TIME, LOCATION);

    await expect
      .poll(async () => stampResponseSchema.parse(await getService().status(txRef)), { timeout: 30_000 })
      .toMatchObject({ txRef, status: "confirmed" });
  });

  test.each([
    ["hash", "not a hash", TIME, LOCATION],
    ["time", HASH, "yesterday", LOCATION],
    ["location", HASH, TIME, { lat: 91, lon: 0 }],
  ])("an invalid %s is refused with status 400", async (_field, hash, time, location) => {
    await expect(getService().submit(hash, time, location)).rejects.toEqual(new StampHttpError(400));
  });

  test("a malformed txRef is refused with status 400", async () => {
    await expect(getService().status("not a/reference")).rejects.toEqual(new StampHttpError(400));
  });
}

describe("StampService contract: fake", () => {
  defineContractTests(() => createFakeStampService(createControls(), nodeCryptography));
});

describeWithDatabase("StampService contract: HTTP client", () => {
  let database;
  let server;
  beforeAll(async () => {
    database = await createTemporaryDatabase(getTestDatabaseUrl());
    server = await startDevServer({ databaseUrl: database.url });
  });
  afterAll(async () => {
    await server?.stop();
    await database?.drop();
  });

  defineContractTests(() => createHttpStampService(server.url));
});

describe("createHttpStampService", () => {
  async function createServiceWithHandler(handleRequest) {
    const server = createServer(handleRequest).listen(0, "127.0.0.1");
    await once(server, "listening");
    onTestFinished(() => server.close().closeAllConnections());
    return createHttpStampService(`http://127.0.0.1:${server.address().port}/api/`);
  }

  test("sends only the hash, the time and the location", async () => {
    const requests = [];
    const service = await createServiceWithHandler(async (request, response) => {
      requests.push({ method: request.method, url: request.url, body: await json(request) });
      response.end(JSON.stringify({ txRef: "1", status: "pending" }));
    });

    await service.submit(HASH, TIME, { lat: 0, lon: 0 });

    expect(requests).toEqual([
      { method: "POST", url: "/api/stamps", body: { sha256: HASH, takenAt: TIME, lat: 0, lon: 0 } },
    ]);
  });

  test.each([
    [{ "Retry-After": "30" }, 30_000],
    [{ "Retry-After": "Tue, 12 May 2026 09:30:15 GMT" }, 0],
    [{}, 0],
  ])("reads %o as a delay of %i ms", async (headers, retryAfterMs) => {
    const service = await createServiceWithHandler((_request, response) => response.writeHead(503, headers).end());

    await expect(service.status("1")).rejects.toMatchObject({ statusCode: 503, retryAfterMs });
  });

  test.each([
    ["a captive portal's page", (_request, response) => response.end("<html>Sign in</html>")],
    ["a dropped connection", (request) => request.socket.destroy()],
  ])("rejects %s as a network failure", async (_description, handleRequest) => {
    const service = await createServiceWithHandler(handleRequest);

    await expect(service.status("1")).rejects.not.toBeInstanceOf(StampHttpError);
  });
});
