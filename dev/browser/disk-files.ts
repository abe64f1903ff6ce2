import type { DeliveredFile } from "@/dev/fakes/device-host";
import type { FakePhotoLibrary } from "@/dev/fakes/fake-photo-library";
import { toBlob } from "./print-service-client";

/** Opens the computer's file chooser and returns the ids of the new assets. */
export async function addFilesFromDisk(photoLibrary: FakePhotoLibrary): Promise<string[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", multiple: true });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  const assetIds: string[] = [];
  for (const file of input.files ?? []) {
    assetIds.push(await photoLibrary.addAsset(file.name, new Uint8Array(await file.arrayBuffer())));
  }
  return assetIds;
}

export function downloadFile({ bytes, fileName, mimeType }: DeliveredFile): void {
  Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(toBlob(bytes, mimeType)),
    download: fileName,
  }).click();
}
