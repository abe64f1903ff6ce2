import { describe, expect } from "vitest";
import { test } from "./subject";

describe("SecretStore", () => {
  test("a secret reads back until it is deleted", async ({ subject: { secretStore } }) => {
    await secretStore.writeSecret("vault.config", "value");
    expect(await secretStore.readSecret("vault.config")).toBe("value");
    await secretStore.deleteSecret("vault.config");
    expect(await secretStore.readSecret("vault.config")).toBeNull();
  });
});

describe("Biometrics", () => {
  test.for(["success", "failure", "cancelled"])("it reports %s", async (biometricResult, { subject }) => {
    subject.controls.setState({ biometricResult });
    expect(await subject.biometrics.authenticateUser({ message: "Unlock", cancelLabel: "Cancel" })).toBe(
      biometricResult,
    );
  });

  test.for([
    ["notEnrolled", true],
    ["cancelled", false],
  ])("confirmDeviceOwner with the biometric result %s gives %s", async ([biometricResult, expected], { subject }) => {
    subject.controls.setState({ biometricResult });
    expect(await subject.biometrics.confirmDeviceOwner("Unlock")).toBe(expected);
  });

  test("it is available only with an enrolled biometric", async ({ subject: { biometrics, controls } }) => {
    expect(await biometrics.isAvailable()).toBe(true);
    controls.setState({ biometricResult: "notEnrolled" });
    expect(await biometrics.isAvailable()).toBe(false);
  });
});

describe("ScreenPrivacy", () => {
  test("the app switcher's preview is hidden only while it is enabled", async ({ subject }) => {
    await subject.screenPrivacy.setProtectionEnabled(true);
    expect(subject.isScreenProtected()).toBe(true);
    await subject.screenPrivacy.setProtectionEnabled(false);
    expect(subject.isScreenProtected()).toBe(false);
  });
});

describe("Cryptography", () => {
  test("computeSha256 hashes only the bytes of a view", async ({ subject: { cryptography } }) => {
    const bytes = new TextEncoder().encode("-abc-").subarray(1, 4);
    expect(await cryptography.computeSha256(bytes)).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
    );
  });

  test("a UUID is in lower case", ({ subject: { cryptography } }) => {
    expect(cryptography.createUuid()).toMatch(/^[0-9a-f-]{36}$/);
  });
});
