import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { addFilesFromDisk } from "@/dev/browser/disk-files";
import type { Controls } from "@/dev/fakes/controls";
import type { FakeDevice } from "@/dev/fakes/fake-device";
import { loadSampleJobs } from "@/dev/sample-data/sample-jobs";
import { useAppDependencies } from "@/lib/app-context";
import { showToast } from "@/lib/toast";

export function SampleDataControls({ controls, device }: { controls: Controls; device: FakeDevice }): ReactNode {
  const dependencies = useAppDependencies();
  const sampleLoad = useMutation({
    mutationFn: () => loadSampleJobs(dependencies, device.photoLibrary, controls),
    onSuccess: () => showToast("Sample job loaded"),
  });
  const diskImport = useMutation({
    mutationFn: () => addFilesFromDisk(device.photoLibrary),
    onSuccess: (assetIds) => showToast(`${assetIds.length} added to the photo library. Import them from a folder.`),
  });

  return (
    <>
      <Button label="Load sample job" isBusy={sampleLoad.isPending} onPress={() => sampleLoad.mutate()} />
      <Button
        variant="secondary"
        label="Add files from disk"
        isBusy={diskImport.isPending}
        onPress={() => diskImport.mutate()}
      />
    </>
  );
}
