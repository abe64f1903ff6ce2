import { millisecondsInMinute } from "date-fns/constants";
import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/models/app-error";
import { type VaultConfig, vaultConfigSchema } from "@/models/vault";
import type { BiometricPrompt } from "@/platform/biometrics";
import { toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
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
  /** Sets the first PIN. It leaves the vault locked. */
  createPin(pin: string): Promise<void>;
  /** Resolves to false for a wrong PIN, which counts as a failed attempt, and during a lockout. */
  verifyPin(pin: string): Promise<boolean>;
  changePin(currentPin: string, newPin: string): Promise<boolean>;
  unlockWithPin(pin: string): Promise<boolean>;
  unlockWithBiometrics(prompt: BiometricPrompt): Promise<boolean>;
  setBiometricsEnabled(isEnabled: boolean): Promise<void>;
  lockVault(): void;
  assertUnlocked(): void;
  deletePin(): Promise<void>;
}

export function createVaultLock({
  biometrics,
  clock,
  cryptography,
  fileSystem,
  secretStore,
}: Pick<Platform, "biometrics" | "clock" | "cryptography" | "fileSystem" | "secretStore">): VaultLock {
  const lockStore = createStore(() => ({ isUnlocked: false }));
  // Concurrent attempts must not read the same counter.
  const runSerially = pLimit(1);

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

  async function getStatus(): Promise<VaultLockStatus> {
    const config = await readConfig();
    const lockedUntil = config?.lockedUntil ? Date.parse(config.lockedUntil) : 0;
    return {
      hasPin: config !== null,
      isBiometricsEnabled: config?.isBiometricsEnabled ?? false,
      failedAttempts: config?.failedAttempts ?? 0,
      isEmpty: await isVaultEmpty(),
      lockoutMinutes: Math.max(0, Math.ceil((lockedUntil - clock.getCurrentTime()) / millisecondsInMinute)),
    };
  }

  function addFailedAttempt(config: VaultConfig): VaultConfig {
    const failedAttempts = config.failedAttempts + 1;
    if (failedAttempts < MAX_FAILED_ATTEMPTS) {
      return { ...config, failedAttempts };
    }
    return { ...config, failedAttempts: 0, lockedUntil: new Date(clock.getCurrentTime() + LOCKOUT_MS).toISOString() };
  }

  /** `checkCredential` resolves to null for a cancelled attempt, which does not count. */
  function runAttempt(checkCredential: (config: VaultConfig) => Promise<boolean | null>): Promise<boolean> {
    return runSerially(async () => {
      const config = await readConfig();
      if (!config || (await getStatus()).lockoutMinutes > 0) {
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

  function applyUnlockResult(isUnlocked: boolean): boolean {
    lockStore.setState({ isUnlocked });
    return isUnlocked;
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
    async createPin(pin) {
      if (await readConfig()) {
        throw new AppError("vault.errors.locked", "A PIN already exists");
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
    unlockWithPin: (pin) => verifyPin(pin).then(applyUnlockResult),
    unlockWithBiometrics: (prompt) =>
      runAttempt(async (config) => {
        const result = config.isBiometricsEnabled ? await biometrics.authenticateUser(prompt) : "cancelled";
        return result === "cancelled" ? null : result === "success";
      }).then(applyUnlockResult),
    async setBiometricsEnabled(isBiometricsEnabled) {
      assertUnlocked();
      const config = await readConfig();
      if (config) {
        await writeConfig({ ...config, isBiometricsEnabled });
      }
    },
    lockVault: () => lockStore.setState({ isUnlocked: false }),
    deletePin: () => secretStore.deleteSecret(SECRET_KEY),
  };
}
