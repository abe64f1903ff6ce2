import { getIds } from "@/utils/get-ids";
import { createJpegFiles } from "./images";
import { createAppWithPhotos } from "./test-app";

export const PIN = "2468";

export async function createAppWithVault(photoCount, controls = {}) {
  const context = await createAppWithPhotos(photoCount, { tier: "pro", controls });
  await context.app.vaultLock.createPin(PIN);
  return context;
}

export function moveFolderIn({ app, folder, photos }, options = {}) {
  return app.vaultMoveIn.movePhotosIn(getIds(photos), { ...options, folderId: folder.id });
}

/** Unlocks the vault first. */
export async function listVaultEntries(app) {
  await app.vaultLock.unlockWithPin(PIN);
  return (await app.vaultContents.listEntries()).entries;
}

/** The folder "Roof A" is in the vault, which is unlocked. */
export async function createFilledVault(photoCount, imageOptions = {}) {
  const { app, folder } = await createAppWithVault(0);
  const { photos } = await app.importFiles(folder.id, await createJpegFiles(photoCount, imageOptions));
  await moveFolderIn({ app, folder, photos });
  return { app, folder, photos, entries: await listVaultEntries(app) };
}

/** The paths of all files under a directory. */
export async function listFilePaths(app, root, path) {
  const entries = await app.device.fileSystem.listDirectory({ root, path });
  const pathLists = entries.map(async ({ name, isDirectory }) => {
    const entryPath = path ? `${path}/${name}` : name;
    return isDirectory ? listFilePaths(app, root, entryPath) : [entryPath];
  });
  return (await Promise.all(pathLists)).flat();
}
