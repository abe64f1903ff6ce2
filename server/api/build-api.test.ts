import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { buildDevEnvironment } from "@/dev/server/start-dev-server";
import { buildApi } from "@/server/api/build-api";
import { readServerConfig } from "@/server/config";
import { createPool } from "@/server/database/create-pool";
import { runMigrations } from "@/server/database/run-migrations";
import { describeWithDatabase } from "@/server/test/database-suite";
import { buildStampRequest } from "@/server/test/stamp-requests";
import { createTemporaryDatabase, getTestDatabaseUrl } from "@/server/test/temporary-database";

const request = buildStampRequest();

describeWithDatabase("stamp API", () => {
  let database;
  let pool;

  beforeAll(async () => {
    database = await createTemporaryDatabase(getTestDatabaseUrl());
    await runMigrations(database.url);
    pool = createPool(database.url);
  });

  beforeEach(() => pool.query("DELETE FROM stamps"));

  afterAll(async () => {
    await pool?.end();
    await database?.drop();
  });

  async function createClient(settings = {}) {
    const environment = { ...buildDevEnvironment(database.url, "http://chain.invalid"), ...settings };
    const api = await buildApi(pool, readServerConfig(environment));
    onTestFinished(() => api.close());
    return {
      get: (url, headers) => api.inject({ url, headers }),
      post: (payload) =>
        api.inject({ method: "POST", url: "/stamps", headers: { "content-type": "application/json" }, payload }),
    };
  }

  test("accepts a submission as pending", async () => {
    const client = await createClient();

    const response = await client.post(request);

    expect(response.statusCode).toBe(200);
    expect(response.json()).toEqual({ txRef: expect.stringMatching(/^[0-9a-f-]{36}$/), status: "pending" });
  });

  test("returns a stamp by its txRef", async () => {
    const client = await createClient();
    const { txRef } = (await client.post(request)).json();

    expect((await client.get(`/stamps/${txRef}`)).json()).toEqual({ txRef, status: "pending" });
  });

  test("gives concurrent identical submissions one txRef", async () => {
    const client = await createClient();

    const responses = await Promise.all(Array.from({ length: 8 }, () => client.post(request)));

    const { rows } = await pool.query("SELECT tx_ref FROM stamps");
    expect(responses.map((response) => response.json().txRef)).toEqual(Array(8).fill(rows[0].tx_ref));
  });

  test("ignores the case of sha256", async () => {
    const client = await createClient();
    const expected = (await client.post(request)).json();

    expect((await client.post({ ...request, sha256: request.sha256.toUpperCase() })).json()).toEqual(expected);
  });

  test("does not derive the txRef from the submission", async () => {
    const client = await createClient();
    const { txRef } = (await client.post(request)).json();
    await pool.query("DELETE FROM stamps");

    expect((await client.post(request)).json().txRef).not.toBe(txRef);
  });

  test.each([
    { takenAt: null },
    { takenAt: "2026-05-04T09:30:15" },
    { takenAt: "2026-05-04T07:30:15.250Z" },
    { lat: null, lon: null },
    { lat: 0, lon: 0 },
    { lat: -90, lon: 180 },
  ])("accepts %j as a separate stamp", async (change) => {
    const client = await createClient();
    const { txRef } = (await client.post(request)).json();

    const response = await client.post({ ...request, ...change });

    expect(response.statusCode).toBe(200);
    expect(response.json().txRef).not.toBe(txRef);
  });

  test.each([
    ["sha256", "abc"],
    ["sha256", undefined],
    ["takenAt", "2026-02-30T09:30:15Z"],
    ["takenAt", "2026:05:04 09:30:15"],
    ["takenAt", undefined],
    ["lat", 90.5001],
    ["lat", "48.20849"],
    ["lat", null],
    ["lon", -180.5001],
    ["lon", null],
  ])("rejects %s = %j with a 400 that names the field and holds no coordinates", async (field, value) => {
    const client = await createClient();

    const response = await client.post({ ...request, [field]: value });

    expect(response.statusCode).toBe(400);
    expect(response.json().error).toMatch(new RegExp(`^${field}: `));
    expect(response.body).not.toMatch(/\d\.\d/);
  });

  test.each(["", "[]", '{"lat": 48.20849, oops'])(
    "rejects the body %j with a 400 that does not echo it",
    async (body) => {
      const client = await createClient();

      const response = await client.post(body);

      expect(response.statusCode).toBe(400);
      expect(response.json().error).toMatch(/^body: /);
      expect(response.body).not.toContain("48.2");
    },
  );

  test.each([
    [4096, 200],
    [4097, 413],
  ])("responds to a body of %i bytes with %i", async (byteCount, expectedStatusCode) => {
    const client = await createClient();

    expect((await client.post(JSON.stringify(request).padEnd(byteCount))).statusCode).toBe(expectedStatusCode);
  });

  test.each([
    ["an unknown", 404, randomUUID()],
    ["a malformed", 400, "not-a-uuid"],
  ])("responds to %s txRef with %i", async (_description, expectedStatusCode, txRef) => {
    const client = await createClient();

    const response = await client.get(`/stamps/${txRef}`);

    expect(response.statusCode).toBe(expectedStatusCode);
    expect(response.json().error).toMatch(/^txRef: /);
  });

  test("stores neither the hash, the time nor the coordinates", async () => {
    const client = await createClient();

    await client.post(request);

    const { rows } = await pool.query("SELECT stamps::text AS content FROM stamps");
    for (const value of Object.values(request)) {
      expect(rows[0].content).not.toContain(String(value));
    }
  });

  test("allows a 200-photo batch and 20 polls of each stamp under the default rate limit", async () => {
    const client = await createClient();
    const statusCodes = new Set();

    for (let photoIndex = 0; photoIndex < 200; photoIndex++) {
      const { txRef } = (await client.post(buildStampRequest(`photo ${photoIndex}`))).json();
      const polls = await Promise.all(Array.from({ length: 20 }, () => client.get(`/stamps/${txRef}`)));
      polls.forEach((poll) => statusCodes.add(poll.statusCode));
    }

    expect([...statusCodes]).toEqual([200]);
  });

  test("responds with 503 and Retry-After above the rate limit", async () => {
    const client = await createClient({ RATE_LIMIT_PER_MINUTE: "1" });
    await client.post(request);

    const response = await client.post(request);

    expect(response.statusCode).toBe(503);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  test.each([
    ["ignores X-Forwarded-For by default", undefined, 503],
    ["limits each forwarded address separately behind TRUST_PROXY", "127.0.0.1", 200],
  ])("%s", async (_description, trustProxy, expectedStatusCode) => {
    const client = await createClient({ RATE_LIMIT_PER_MINUTE: "1", TRUST_PROXY: trustProxy });
    await client.get("/health", { "x-forwarded-for": "192.0.2.1" });

    expect((await client.get("/health", { "x-forwarded-for": "192.0.2.2" })).statusCode).toBe(expectedStatusCode);
  });

  test("sends no CORS headers", async () => {
    const client = await createClient();

    const response = await client.get("/health", { origin: "http://localhost:8081" });

    expect(response.headers).not.toHaveProperty("access-control-allow-origin");
  });
});
