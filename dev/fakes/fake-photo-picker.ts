import type { FileSystem } from "@/platform/file-system";
import type { PhotoPicker, PickedImage } from "@/platform/photo-picker";
import type { Controls } from "./controls";
import type { SystemUi } from "./device-host";
import type { FakePhotoLibrary } from "./fake-photo-library";
import { writeModuleOutput } from "./module-output";

export function createFakePhotoPicker(
  systemUi: SystemUi,
  photoLibrary: FakePhotoLibrary,
  fileSystem: FileSystem,
  controls: Controls,
): PhotoPicker {
  return {
    async pickImages({ allowMultiple }) {
      const assetIds = await systemUi.pickAssets(allowMultiple);
      const images: PickedImage[] = [];
      for (const { assetId, fileName, width, height } of photoLibrary
        .listAllAssets()
        .filter((asset) => assetIds.includes(asset.assetId))) {
        // Android names every copy .jpeg, whatever its format.
        const file = await writeModuleOutput(
          fileSystem,
          "photoPicker",
          "jpeg",
          await photoLibrary.readContent(assetId),
        );
        images.push({
          file,
          fileName,
          width,
          height,
          assetId: controls.getState().pickerReturnsAssetIds ? assetId : null,
        });
      }
      return images;
    },
  };
}
