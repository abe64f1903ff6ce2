import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import type { Stores } from "@/store/stores";
import { createVaultContents, type VaultContents } from "./vault-contents";
import { createVaultFiles } from "./vault-files";
import { createVaultFolders } from "./vault-folders";
import { createVaultLock, type VaultLock } from "./vault-lock";
import { createVaultMoveIn, type VaultMoveIn } from "./vault-move-in";
import { createVaultMoveOut, type VaultMoveOut } from "./vault-move-out";

export interface VaultServices {
  vaultContents: VaultContents;
  vaultLock: VaultLock;
  vaultMoveIn: VaultMoveIn;
  vaultMoveOut: VaultMoveOut;
}

export function createVaultServices(coreDependencies: Platform & Stores & CoreServices): VaultServices {
  const vaultLock = createVaultLock(coreDependencies);
  const dependencies = {
    ...coreDependencies,
    vaultLock,
    vaultFiles: createVaultFiles(coreDependencies),
    vaultFolders: createVaultFolders(coreDependencies),
  };
  return {
    vaultContents: createVaultContents(dependencies),
    vaultLock,
    vaultMoveIn: createVaultMoveIn(dependencies),
    vaultMoveOut: createVaultMoveOut(dependencies),
  };
}
