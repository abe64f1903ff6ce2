import { biometrics } from "@/platform/phone/biometrics";
import { cryptography } from "@/platform/phone/cryptography";
import { fileSharer } from "@/platform/phone/file-sharer";
import { fileSystem } from "@/platform/phone/file-system";
import { imageResizer } from "@/platform/phone/image-resizer";
import { keyValueStore } from "@/platform/phone/key-value-store";
import { mailComposer } from "@/platform/phone/mail-composer";
import { networkMonitor } from "@/platform/phone/network-monitor";
import { permissions } from "@/platform/phone/permissions";
import { photoLibrary } from "@/platform/phone/photo-library";
import { photoPicker } from "@/platform/phone/photo-picker";
import { printer } from "@/platform/phone/printer";
import { screenPrivacy } from "@/platform/phone/screen-privacy";
import { secretStore } from "@/platform/phone/secret-store";
import { thumbnailCache } from "@/platform/phone/thumbnail-cache";
import { addAsset } from "@/test/expo-fakes/assets";
import { deletePhoneFiles, resetPhone } from "@/test/expo-fakes/phone";

export function createPhoneSubject() {
  const phone = resetPhone();
  return {
    biometrics,
    cryptography,
    fileSharer,
    fileSystem,
    imageResizer,
    keyValueStore,
    mailComposer,
    networkMonitor,
    permissions,
    photoLibrary,
    photoPicker,
    printer,
    screenPrivacy,
    secretStore,
    thumbnailCache,

    phone,
    controls: phone.controls,
    host: phone.host,
    addAsset,
    listAllAssets: () => [...phone.assets.values()],
    isScreenProtected: () => phone.isScreenProtected,
    dispose: deletePhoneFiles,
  };
}
