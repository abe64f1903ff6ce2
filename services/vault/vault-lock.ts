import { millisecondsInMinute } from "date-fns/constants";
import { clamp } from "lodash-es";
import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/models/app-error";
import { type VaultConfig, vaultConfigSchema } from "@/models/vault";
import type { BiometricPrompt } from "@/platform/biometrics";
import { toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import { authenticateInForeground } from "./foreground-authentication";
import { VAULT_DIRECTORY } from "./vault-files";

export const PIN_LENGTH = { min: 4, max: 8 };
export const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_MS = 5 * 60 * 1000;
const SECRET_KEY = "vault-config";
/** An uninstall removes this file but, on iOS, not the secret. */
const INSTALLATION_MARKER = toDocumentRef("vault-configured");

export interface VaultLockStatus {
  hasPin: boolean;
  isBiometricsEnabled: boolean;
  failedAttempts: number;
  isEmpty: boolean;
  /** The remaining lockout, rounded up. 0 if there is none. */
  lockoutMinutes: number;
}

export interface VaultLock {
  lockStore: StoreApi<{ isUnlocked: boolean }>;
  getStatus(): Promise<VaultLockStatus>;
  /**
   * Sets the first PIN and leaves the vault locked. A backup that is restored without the keychain has photos but no
   * PIN. The device's owner must then authenticate, in a system prompt with `promptMessage`.
   */
  createPin(pin: string, promptMessage: string): Promise<void>;
  /** Resolves to false for a wrong PIN, which counts as a failed attempt, and during a lockout. */
  verifyPin(pin: string): Promise<boolean>;
  changePin(currentPin: string, newPin: string): Promise<boolean>;
  unlockWithPin(pin: string): Promise<boolean>;
  unlockWithBiometrics(prompt: BiometricPrompt): Promise<boolean>;
  setBiometricsEnabled(isEnabled: boolean): Promise<void>;
  /** Also voids an unlock that is still in progress. */
  lockVault(): void;
  assertUnlocked(): void;
  deletePin(): Promise<void>;
}

export function createVaultLock({
  appLifecycle,
  biometrics,
  clock,
  cryptography,
  fileSystem,
  secretStore,
}: Pick<Platform, "appLifecycle" | "biometrics" | "clock" | "cryptography" | "fileSystem" | "secretStore">): VaultLock {
  const lockStore = createStore(() => ({ isUnlocked: false }));
  // Concurrent attempts must not read the same counter.
  const runSerially = pLimit(1);
  /** Lets an unlock detect that lockVault was called while it was in progress. */
  let lockCount = 0;

  async function isVaultEmpty(): Promise<boolean> {
    return (await fileSystem.listDirectory(toDocumentRef(VAULT_DIRECTORY))).length === 0;
  }

  async function readConfig(): Promise<VaultConfig | null> {
    const json = await secretStore.readSecret(SECRET_KEY);
    if (!json) {
      return null;
    }
    const isFromEarlierInstallation = !(await fileSystem.getFileInfo(INSTALLATION_MARKER)) && (await isVaultEmpty());
    return isFromEarlierInstallation ? null : vaultConfigSchema.parse(JSON.parse(json));
  }

  function writeConfig(config: VaultConfig): Promise<void> {
    return secretStore.writeSecret(SECRET_KEY, JSON.stringify(config));
  }

  function hashPin(pin: string, salt: string): Promise<string> {
    return cryptography.computeSha256(new TextEncoder().encode(`${salt}:${pin}`));
  }

  async function storePin(pin: string, isBiometricsEnabled: boolean): Promise<void> {
    if (!/^\d+$/.test(pin) || pin.length < PIN_LENGTH.min || pin.length > PIN_LENGTH.max) {
      throw new Error(`pin must have ${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits`);
    }
    const salt = cryptography.createUuid();
    await writeConfig({
      pinHash: await hashPin(pin, salt),
      salt,
      failedAttempts: 0,
      lockedUntil: null,
      isBiometricsEnabled,
    });
    await fileSystem.writeFile(INSTALLATION_MARKER, new Uint8Array(1));
  }

  async function getLockoutMinutes(config: VaultConfig): Promise<number> {
    const remainingMs = config.lockedUntil ? Date.parse(config.lockedUntil) - clock.getCurrentTime() : 0;
    // The clock has been set back, which must not lock the owner out for that much longer.
    if (remainingMs > LOCKOUT_MS) {
      await writeConfig(startLockout(config));
    }
    return Math.ceil(clamp(remainingMs, 0, LOCKOUT_MS) / millisecondsInMinute);
  }

  function getStatus(): Promise<VaultLockStatus> {
    return runSerially(async () => {
      const config = await readConfig();
      return {
        hasPin: config !== null,
        isBiometricsEnabled: config?.isBiometricsEnabled ?? false,
        failedAttempts: config?.failedAttempts ?? 0,
        isEmpty: await isVaultEmpty(),
        lockoutMinutes: config ? await getLockoutMinutes(config) : 0,
      };
    });
  }

  function startLockout(config: VaultConfig): VaultConfig {
    return { ...config, failedAttempts: 0, lockedUntil: new Date(clock.getCurrentTime() + LOCKOUT_MS).toISOString() };
  }

  function addFailedAttempt(config: VaultConfig): VaultConfig {
    const failedAttempts = config.failedAttempts + 1;
    return failedAttempts < MAX_FAILED_ATTEMPTS
      ? { ...config, failedAttempts, lockedUntil: null }
      : startLockout(config);
  }

  /** `checkCredential` resolves to null for a cancelled attempt, which does not count. */
  function runAttempt(checkCredential: (config: VaultConfig) => Promise<boolean | null>): Promise<boolean> {
    return runSerially(async () => {
      const config = await readConfig();
      if (!config || (await getLockoutMinutes(config)) > 0) {
        return false;
      }
      const isValid = await checkCredential(config);
      if (isValid !== null) {
        await writeConfig(isValid ? { ...config, failedAttempts: 0, lockedUntil: null } : addFailedAttempt(config));
      }
      return isValid === true;
    });
  }

  function verifyPin(pin: string): Promise<boolean> {
    return runAttempt(async (config) => (await hashPin(pin, config.salt)) === config.pinHash);
  }

  function applyUnlockResult(isValid: boolean, expectedLockCount: number): boolean {
    lockStore.setState({ isUnlocked: isValid && lockCount === expectedLockCount });
    return lockStore.getState().isUnlocked;
  }

  function assertUnlocked(): void {
    if (!lockStore.getState().isUnlocked) {
      throw new AppError("vault.errors.locked", "The vault is locked");
    }
  }

  return {
    lockStore,
    getStatus,
    verifyPin,
    assertUnlocked,
    async createPin(pin, promptMessage) {
      if (await readConfig()) {
        throw new AppError("vault.errors.locked", "A PIN already exists");
      }
      if (!(await isVaultEmpty()) && !(await biometrics.confirmDeviceOwner(promptMessage))) {
        throw new AppError("vault.errors.locked", "confirmDeviceOwner returned false");
      }
      await storePin(pin, false);
    },
    async changePin(currentPin, newPin) {
      const isValid = await verifyPin(currentPin);
      if (isValid) {
        await storePin(newPin, (await getStatus()).isBiometricsEnabled);
      }
      return isValid;
    },
    async unlockWithPin(pin) {
      const expectedLockCount = lockCount;
      return applyUnlockResult(await verifyPin(pin), expectedLockCount);
    },
    async unlockWithBiometrics(prompt) {
      let expectedLockCount = lockCount;
      const isValid = await runAttempt(async (config) => {
        const result = config.isBiometricsEnabled
          ? await authenticateInForeground({ appLifecycle, biometrics, clock }, prompt)
          : "cancelled";
        // The prompt itself deactivates the app, which calls lockVault.
        expectedLockCount = lockCount;
        return result === "cancelled" ? null : result === "success";
      });
      return applyUnlockResult(isValid, expectedLockCount);
    },
    async setBiometricsEnabled(isBiometricsEnabled) {
      assertUnlocked();
      const config = await readConfig();
      if (config) {
        await writeConfig({ ...config, isBiometricsEnabled });
      }
    },
    lockVault() {
      lockCount++;
      lockStore.setState({ isUnlocked: false });
    },
    deletePin: () => secretStore.deleteSecret(SECRET_KEY),
  };
}
