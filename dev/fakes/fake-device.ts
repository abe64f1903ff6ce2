import type { ImageSource } from "@/platform/photo-library";
import type { Platform } from "@/platform/platform";
import type { Controls } from "./controls";
import type { DeviceHost } from "./device-host";
import { createFakeDelivery } from "./fake-delivery";
import { createFakeFileSystem, type FakeFileSystem } from "./fake-file-system";
import { createFakeKeyValueStore } from "./fake-key-value-store";
import { createFakePermissions } from "./fake-permissions";
import { createFakePhotoLibrary, type FakePhotoLibrary } from "./fake-photo-library";
import { createFakePhotoPicker } from "./fake-photo-picker";
import { createFakeSecretStore } from "./fake-secret-store";
import { createFakeThumbnailCache } from "./fake-thumbnail-cache";
import { writeModuleOutput } from "./module-output";

export interface FakeDevice extends Pick<
  Platform,
  | "biometrics"
  | "fileSharer"
  | "imageResizer"
  | "keyValueStore"
  | "mailComposer"
  | "permissions"
  | "photoPicker"
  | "printer"
  | "screenPrivacy"
  | "secretStore"
  | "thumbnailCache"
> {
  fileSystem: FakeFileSystem;
  photoLibrary: FakePhotoLibrary;
  isScreenProtected(): boolean;
}

/** The fakes of everything that only a phone has. The browser and the unit tests share them. */
export async function createFakeDevice(host: DeviceHost, controls: Controls): Promise<FakeDevice> {
  const fileSystem = await createFakeFileSystem(host.storage, controls);
  const photoLibrary = await createFakePhotoLibrary(host, fileSystem, controls);
  let isScreenProtected = false;

  function readSource(source: ImageSource): Promise<Uint8Array> {
    return source.root === "library" ? photoLibrary.readAsset(source.assetId) : fileSystem.readFile(source);
  }

  return {
    ...createFakeDelivery(host, fileSystem, controls),
    fileSystem,
    photoLibrary,
    keyValueStore: createFakeKeyValueStore(host.storage, controls),
    permissions: createFakePermissions(controls),
    photoPicker: createFakePhotoPicker(host.systemUi, photoLibrary, fileSystem, controls),
    secretStore: createFakeSecretStore(host.storage),
    thumbnailCache: createFakeThumbnailCache(host, fileSystem, readSource),
    imageResizer: {
      async resizeImage(source, options) {
        const { bytes, width, height } = await host.imageCodec.transcodeImage(await readSource(source), options);
        return { file: await writeModuleOutput(fileSystem, "imageResizer", options.format, bytes), width, height };
      },
    },
    biometrics: {
      isAvailable: async () => controls.getState().biometricResult !== "notEnrolled",
      async authenticateUser() {
        const { biometricResult } = controls.getState();
        return biometricResult === "notEnrolled" ? "cancelled" : biometricResult;
      },
      // The user knows the device passcode.
      confirmDeviceOwner: async () => controls.getState().biometricResult !== "cancelled",
    },
    screenPrivacy: {
      async setProtectionEnabled(isEnabled) {
        isScreenProtected = isEnabled;
      },
    },
    isScreenProtected: () => isScreenProtected,
  };
}
