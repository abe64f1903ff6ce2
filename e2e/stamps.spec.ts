import { exec } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { startDevServer } from "@/dev/server/start-dev-server";
import { createTemporaryDatabase, DATABASE_SKIP_MESSAGE, getTestDatabaseUrl } from "@/server/test/temporary-database";
import { createJpegFiles } from "@/test/images";
import { expect, test as base } from "./support/fixtures";
import { launchInFolder } from "./support/tiers";

const test = base.extend({
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  // oxlint-disable-next-line no-empty-pattern
  stampServer: async ({}, provideFixture, testInfo) => {
    const databaseUrl = getTestDatabaseUrl();
    if (!databaseUrl) {
      process.stderr.write(`${testInfo.title}: ${DATABASE_SKIP_MESSAGE}\n`);
      testInfo.skip(true, DATABASE_SKIP_MESSAGE);
    }
    const database = await createTemporaryDatabase(databaseUrl);
    try {
      const server = await startDevServer({ databaseUrl: database.url });
      await provideFixture(server);
      await server.stop();
    } finally {
      await database.drop();
    }
  },
});

function readStamps(page) {
  return page.evaluate(() => shotDocket.stores.stampStore.listRecords());
}

/** Stamps a photo in airplane mode, goes online and expects its confirmation. Returns the photo's bytes. */
async function checkOfflineStamp(app, launchOptions) {
  const files = await createJpegFiles(1, { lat: 39.7392, lon: -104.9903 });
  await app.launchApp({ isOnline: false, ...launchOptions });
  await app.createFolder("Roof A", files);

  await app.pressButtons("photo-1", "Stamp ownership", "Continue");
  await expect(app.getText(/^Pending$/)).toBeVisible();
  await expect(app.getText("Transaction reference")).toHaveCount(0);
  await app.setControls({ isOnline: true });

  await expect(app.getText(/^Confirmed$/)).toBeVisible({ timeout: 70_000 });
  const [{ txRef, proof }] = await readStamps(app.page);
  await expect(app.page.getByText(txRef, { exact: true })).toBeVisible();
  await expect(app.page.getByText(proof.txHash, { exact: true })).toBeVisible();
  return files[0].bytes;
}

test("acceptance 09 an offline stamp is pending, then confirmed", async ({ app }) => {
  await checkOfflineStamp(app);
});

test("acceptance 09 through the server and a chain gives a proof that verifies", async ({
  stampServer,
  app,
}, testInfo) => {
  const photoPath = testInfo.outputPath("photo.jpg");
  const proofPath = testInfo.outputPath("proof.json");
  await writeFile(photoPath, await checkOfflineStamp(app, { stampUrlOverride: stampServer.url }));

  await app.pressButtons(/^Share proof file/);
  await writeFile(proofPath, (await app.receiveFile()).bytes);
  const { stdout } = await promisify(exec)(`npm run verify -- "${photoPath}" "${proofPath}"`, {
    env: { ...process.env, CHAIN_RPC_URL: stampServer.chainRpcUrl },
  });

  expect(stdout).toContain("Verified:");
  expect(stdout).toMatch(/Stated place: +39\.739\d*, -104\.990\d*/);
});

test("stamping says what leaves the device until the user accepts it", async ({ app, page }) => {
  await launchInFolder(app);

  await app.pressButtons("photo-1", "Stamp ownership");
  await expect(app.getHeading("What leaves this device")).toBeVisible();
  await app.pressButtons("Cancel");
  expect(await readStamps(page)).toEqual([]);
  await app.pressButtons("Stamp ownership", "Continue", "Back", "photo-2", "Stamp ownership");

  await expect(app.getText(/^Confirmed$/)).toBeVisible();
});

test("stamping a selection offline confirms it after a relaunch", async ({ app, page }) => {
  await launchInFolder(app, { isOnline: false });
  await app.selectPhotos("photo-1", "photo-3");
  await app.pressButtons("More", "Stamp ownership", "Continue");
  await expect.poll(() => readStamps(page)).toMatchObject([{ status: "pending" }, { status: "pending" }]);

  await app.relaunchApp();
  await app.setControls({ isOnline: true });

  await expect.poll(() => readStamps(page)).toMatchObject([{ status: "confirmed" }, { status: "confirmed" }]);
});

test("stamping offers a retry after a refusal", async ({ app }) => {
  await launchInFolder(app, { stampMode: "refuse" });
  await app.pressButtons("photo-1", "Stamp ownership", "Continue");
  await expect(app.getText(/^Failed$/)).toBeVisible();

  await app.setControls({ stampMode: "succeed" });
  await app.pressButtons("Try again");

  await expect(app.getText(/^Confirmed$/)).toBeVisible();
});

test("stamping says that it is not set up without a server address", async ({ app }) => {
  await launchInFolder(app, { stampMode: "notConfigured" });

  await app.pressButtons("photo-1");

  await expect(app.getText("Stamping is not set up in this version of the app.")).toBeVisible();
  await expect(app.getButton("Stamp ownership")).toHaveCount(0);
});
