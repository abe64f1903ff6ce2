import { noop } from "lodash-es";
import { createControls } from "@/dev/fakes/controls";
import { createTierControls } from "@/dev/fakes/fake-billing";
import { createFakeDevice } from "@/dev/fakes/fake-device";
import { recoverInterruptedWork } from "@/services/background-tasks";
import { createServices } from "@/services/services";
import { openStores } from "@/store/stores";
import { createJpegFiles } from "./images";
import { createKillablePlatform } from "./killable-platform";
import { createNodeHost } from "./node-host";
import { createNodePlatform } from "./node-platform";

async function launchOnDevice(device, host, controls, platformOverrides) {
  const { platform, killAfterWrites } = createKillablePlatform({
    ...createNodePlatform(device, controls),
    ...platformOverrides,
  });
  const stores = await openStores(platform.keyValueStore);
  const services = createServices(platform, stores);

  return {
    ...stores,
    ...services,
    platform,
    device,
    host,
    controls,
    killAfterWrites,
    /** Kills this process and starts another on the same device. It does not contact the store. */
    async relaunchApp() {
      void killAfterWrites(0);
      const nextApp = await launchOnDevice(device, host, controls, platformOverrides);
      await recoverInterruptedWork(nextApp);
      return nextApp;
    },
    /** Adds `{ name, bytes }` files to the photo library and imports them through the picker. */
    async importFiles(folderId, files) {
      const existingIds = new Set(stores.photoStore.getState().keys());
      host.pickedAssetIds = [];
      for (const { name, bytes } of files) {
        host.pickedAssetIds.push(await device.photoLibrary.addAsset(name, bytes));
      }
      const result = await services.importService.importPhotos(folderId);
      return { ...result, photos: stores.photoStore.listRecords().filter((photo) => !existingIds.has(photo.id)) };
    },
  };
}

/** The real stores and services on a fake device. No background task runs. */
export async function createTestApp({
  tier = "free",
  controls: controlOverrides = {},
  host: hostOverrides = {},
  platform = {},
} = {}) {
  const controls = createControls({
    photoLibraryPermission: "granted",
    ...createTierControls(tier),
    ...controlOverrides,
  });
  const host = createNodeHost(hostOverrides);
  const app = await launchOnDevice(await createFakeDevice(host, controls), host, controls, platform);
  await app.entitlementService.refreshEntitlement().catch(noop);
  await app.database.flushChanges();
  return app;
}

/** A test app with the folder "Roof A", which holds `photoCount` library photos in capture order. */
export async function createAppWithPhotos(photoCount, options = {}) {
  const app = await createTestApp(options);
  const folder = app.folderService.createFolder("Roof A");
  const { photos } = await app.importFiles(folder.id, await createJpegFiles(photoCount));
  return { app, folder, photos };
}
