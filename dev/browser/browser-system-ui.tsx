import type { SystemUi } from "@/dev/fakes/device-host";
import type { FakePhotoLibrary } from "@/dev/fakes/fake-photo-library";
import { showDialog, showSheet } from "@/lib/overlays";
import { downloadFile } from "./disk-files";
import { SystemPickerSheet } from "./system-picker-sheet";
import { SystemShareSheet } from "./system-share-sheet";

export function createBrowserSystemUi(getPhotoLibrary: () => FakePhotoLibrary): SystemUi {
  return {
    async confirmDeletion(assetCount) {
      const answer = await showDialog({
        title: "System prompt",
        message: `Allow ShotDocket to delete ${assetCount} from the photo library?`,
        choices: [{ value: "allow", label: "Allow", variant: "destructive" }],
        dismissLabel: "Don’t allow",
      });
      return answer === "allow";
    },
    async pickAssets(allowMultiple) {
      const assetIds = await showSheet<string[]>((close) => (
        <SystemPickerSheet photoLibrary={getPhotoLibrary()} allowMultiple={allowMultiple} onClose={close} />
      ));
      return assetIds ?? [];
    },
    async deliverFile(file) {
      if (file.channel === "save") {
        downloadFile(file);
      } else {
        await showSheet((close) => <SystemShareSheet file={file} onClose={close} />);
      }
    },
  };
}
