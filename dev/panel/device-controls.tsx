import { maxBy } from "lodash-es";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { eraseDevice } from "@/dev/browser/indexed-db-storage";
import { type Controls, DEFAULT_CONTROLS } from "@/dev/fakes/controls";
import type { FakeDevice } from "@/dev/fakes/fake-device";
import { MODULE_OUTPUT_DIRECTORIES, toCacheRef } from "@/platform/file-system";
import { ControlRow, PillRow } from "./control-rows";

/** The permissions and faults of the fake device. */
export function DeviceControls({
  controls,
  device: { fileSystem, photoLibrary },
}: {
  controls: Controls;
  device: FakeDevice;
}): ReactNode {
  async function fillDisk(): Promise<void> {
    const { totalBytes, freeBytes } = await fileSystem.getDiskSpace();
    controls.setState({ diskCapacityBytes: totalBytes - freeBytes });
  }

  function addCacheFile(fileName: string, byteCount: number): Promise<void> {
    return fileSystem.writeFile(
      toCacheRef(`${MODULE_OUTPUT_DIRECTORIES.photoPicker}/${fileName}`),
      new Uint8Array(byteCount),
    );
  }

  function getNewestAssetId(): string {
    return maxBy(photoLibrary.listAllAssets(), "modifiedAt")?.assetId ?? "";
  }

  return (
    <>
      <ControlRow
        controls={controls}
        name="photoLibraryPermission"
        values={["undetermined", "granted", "limited", "denied"]}
      />
      <ControlRow controls={controls} name="cameraPermission" values={["undetermined", "granted", "denied"]} />
      <ControlRow controls={controls} name="locationPermission" values={["undetermined", "granted", "denied"]} />
      <ControlRow controls={controls} name="permissionResponse" values={["granted", "limited", "denied"]} />
      <ControlRow controls={controls} name="librarySaveMode" values={["succeed", "fail", "hang"]} />
      <ControlRow controls={controls} name="deletePromptMode" values={["ask", "allow", "refuse"]} />
      <ControlRow controls={controls} name="pickerReturnsAssetIds" values={[true, false]} />
      <ControlRow controls={controls} name="printMode" values={["succeed", "dropMarkers", "fail", "hang"]} />
      <ControlRow controls={controls} name="keyValueWriteMode" values={["succeed", "fail"]} />
      <ControlRow controls={controls} name="hasMailAccount" values={[true, false]} />
      <ControlRow
        controls={controls}
        name="biometricResult"
        values={["success", "failure", "cancelled", "notEnrolled"]}
      />
      <PillRow label="Disk">
        <Pill label="Add 50 MB of cache" onPress={() => addCacheFile(`${crypto.randomUUID()}.jpeg`, 50_000_000)} />
        <Pill
          label="Add an undeletable file"
          onPress={() =>
            addCacheFile("locked.jpeg", 1_000_000).then(() => controls.setState({ undeletableFileName: "locked.jpeg" }))
          }
        />
        <Pill label="Fill the disk" onPress={fillDisk} />
        <Pill label="Purge the cache" onPress={fileSystem.purgeCache} />
        <Pill
          label="Reset disk faults"
          onPress={() =>
            controls.setState({ diskCapacityBytes: DEFAULT_CONTROLS.diskCapacityBytes, undeletableFileName: null })
          }
        />
      </PillRow>
      <PillRow label="Newest library photo">
        <Pill
          label="Offload to iCloud"
          onPress={() => photoLibrary.updateAsset(getNewestAssetId(), { isCloudOnly: true })}
        />
        <Pill
          label="Make a Live Photo"
          onPress={() => photoLibrary.updateAsset(getNewestAssetId(), { isLivePhoto: true })}
        />
        <Pill label="Delete in Photos" onPress={() => photoLibrary.removeAsset(getNewestAssetId())} />
      </PillRow>
      <Button variant="destructive" label="Erase this device" onPress={eraseDevice} />
    </>
  );
}
