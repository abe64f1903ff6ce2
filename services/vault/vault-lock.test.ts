import { describe, expect, it, onTestFinished } from "vitest";
import { toDocumentRef } from "@/platform/file-system";
import { startBackgroundTasks } from "@/services/background-tasks";
import { createTestApp } from "@/test/test-app";
import { createAppWithVault, listFilePaths, PIN } from "@/test/vault-fixtures";

const WRONG_PIN = "0000";
const MINUTE_MS = 60_000;
const PROMPT = { message: "Unlock", cancelLabel: "Cancel" };

async function createLockedApp() {
  const { app } = await createAppWithVault(0);
  await app.vaultLock.unlockWithPin(PIN);
  await app.vaultLock.setBiometricsEnabled(true);
  app.vaultLock.lockVault();
  return app;
}

async function createRunningApp() {
  const app = await createLockedApp();
  onTestFinished(startBackgroundTasks(app, app.platform.appLifecycle, app.photoStore));
  return { app, emitState: app.platform.appLifecycle.emitState };
}

function failAttempts(app, count) {
  return Promise.all(Array.from({ length: count }, () => app.vaultLock.unlockWithPin(WRONG_PIN)));
}

async function createLockedOutApp() {
  const app = await createLockedApp();
  await failAttempts(app, 5);
  return app;
}

describe("PIN", () => {
  it.each(["123", "123456789", "12a4"])("rejects %s", async (pin) => {
    const app = await createTestApp({ tier: "personal" });
    await expect(app.vaultLock.createPin(pin)).rejects.toThrow("4 to 8 digits");
  });

  it("is salted, so equal PINs have different hashes", async () => {
    const apps = [await createLockedApp(), await createLockedApp()];
    const [first, second] = await Promise.all(apps.map((app) => app.device.secretStore.readSecret("vault-config")));
    expect(JSON.parse(first).pinHash).not.toBe(JSON.parse(second).pinHash);
  });

  it("cannot be replaced through set-up", async () => {
    const app = await createLockedApp();
    await expect(app.vaultLock.createPin(WRONG_PIN)).rejects.toMatchObject({ code: "vault.errors.locked" });
  });

  it("changes only with the current PIN", async () => {
    const { vaultLock } = await createLockedApp();
    expect(await vaultLock.changePin(WRONG_PIN, "13579024")).toBe(false);
    expect(await vaultLock.changePin(PIN, "13579024")).toBe(true);
    expect([await vaultLock.verifyPin(PIN), await vaultLock.verifyPin("13579024")]).toEqual([false, true]);
  });

  it("is ignored when it survives a reinstall", async () => {
    const app = await createLockedOutApp();
    for (const path of await listFilePaths(app, "documents", "")) {
      await app.device.fileSystem.deleteFile(toDocumentRef(path));
    }
    expect(await app.vaultLock.getStatus()).toMatchObject({ hasPin: false, lockoutMinutes: 0 });
  });
});

describe("lockout", () => {
  it("refuses the correct PIN, biometrics and a PIN change", async () => {
    const { vaultLock } = await createLockedOutApp();
    expect(await vaultLock.unlockWithPin(PIN)).toBe(false);
    expect(await vaultLock.unlockWithBiometrics(PROMPT)).toBe(false);
    expect(await vaultLock.changePin(PIN, "1357")).toBe(false);
  });

  it("ends after five minutes", async () => {
    const app = await createLockedOutApp();
    app.controls.setState({ elapsedMs: 4 * MINUTE_MS });
    expect(await app.vaultLock.unlockWithPin(PIN)).toBe(false);
    app.controls.setState({ elapsedMs: 5 * MINUTE_MS });
    expect(await app.vaultLock.unlockWithPin(PIN)).toBe(true);
  });

  it("survives a relaunch", async () => {
    const app = await (await createLockedOutApp()).relaunchApp();
    expect(await app.vaultLock.unlockWithPin(PIN)).toBe(false);
  });

  it("counts the failures from before a relaunch", async () => {
    const firstApp = await createLockedApp();
    await failAttempts(firstApp, 4);
    const app = await firstApp.relaunchApp();
    await failAttempts(app, 1);
    expect(await app.vaultLock.getStatus()).toMatchObject({ lockoutMinutes: 5 });
  });

  it("counts from zero after a success", async () => {
    const app = await createLockedApp();
    await failAttempts(app, 4);
    await app.vaultLock.unlockWithPin(PIN);
    await failAttempts(app, 4);
    expect(await app.vaultLock.getStatus()).toMatchObject({ failedAttempts: 4, lockoutMinutes: 0 });
  });

  it.each([
    ["failure", 1],
    ["cancelled", 0],
  ])("counts the biometric result %s as %i attempts", async (biometricResult, failedAttempts) => {
    const app = await createLockedApp();
    app.controls.setState({ biometricResult });
    await app.vaultLock.unlockWithBiometrics(PROMPT);
    expect(await app.vaultLock.getStatus()).toMatchObject({ failedAttempts });
  });

  it("lasts five minutes when the clock is set back a day", async () => {
    const app = await createLockedOutApp();
    app.controls.setState({ clockSkewMs: -24 * 60 * MINUTE_MS });
    expect(await app.vaultLock.getStatus()).toMatchObject({ lockoutMinutes: 5 });
    app.controls.setState({ elapsedMs: 5 * MINUTE_MS });
    expect(await app.vaultLock.unlockWithPin(PIN)).toBe(true);
  });
});

describe("leaving the app", () => {
  it.each(["inactive", "background"])("locks the vault in the state %s", async (state) => {
    const { app, emitState } = await createRunningApp();
    await app.vaultLock.unlockWithPin(PIN);
    emitState(state);
    await expect(app.vaultContents.listEntries()).rejects.toMatchObject({ code: "vault.errors.locked" });
  });

  it("voids a PIN check that is in progress", async () => {
    const { app, emitState } = await createRunningApp();
    const pendingUnlock = app.vaultLock.unlockWithPin(PIN);
    emitState("background");
    await pendingUnlock;
    expect(app.vaultLock.lockStore.getState().isUnlocked).toBe(false);
  });

  it.each([
    { cause: "the iOS prompt", state: "inactive", elapsedMs: 0, isUnlocked: true },
    { cause: "the Android prompt", state: "background", elapsedMs: 0, isUnlocked: true },
    { cause: "the user", state: "background", elapsedMs: MINUTE_MS, isUnlocked: false },
  ])("through $cause during biometrics gives isUnlocked $isUnlocked", async ({ state, elapsedMs, isUnlocked }) => {
    const { app, emitState } = await createRunningApp();
    app.platform.biometrics.authenticateUser = async () => {
      emitState(state);
      setTimeout(() => {
        app.controls.setState({ elapsedMs });
        emitState("active");
      });
      return "success";
    };
    await app.vaultLock.unlockWithBiometrics(PROMPT);
    expect(app.vaultLock.lockStore.getState()).toEqual({ isUnlocked });
  });
});

describe("a vault that was restored without its PIN", () => {
  async function createRestoredApp() {
    const { app, photos } = await createAppWithVault(1);
    await app.vaultMoveIn.movePhotosIn([photos[0].id]);
    await app.vaultLock.deletePin();
    return app.relaunchApp();
  }

  it("takes no new PIN unless the device's owner authenticates", async () => {
    const app = await createRestoredApp();
    app.controls.setState({ biometricResult: "cancelled" });
    await expect(app.vaultLock.createPin("1357", "Unlock")).rejects.toMatchObject({ code: "vault.errors.locked" });
    expect(await app.vaultLock.unlockWithPin("1357")).toBe(false);
  });

  it("opens with its photos under the owner's new PIN", async () => {
    const app = await createRestoredApp();
    await app.vaultLock.createPin("1357", "Unlock");
    await app.vaultLock.unlockWithPin("1357");
    expect((await app.vaultContents.listEntries()).entries).toHaveLength(1);
  });
});
