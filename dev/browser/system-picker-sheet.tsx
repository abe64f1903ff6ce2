import { useMutation, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { xor } from "lodash-es";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { CheckMark } from "@/components/ui/check-mark";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import type { FakePhotoLibrary } from "@/dev/fakes/fake-photo-library";
import { toDecodableBlob } from "./canvas-image-codec";
import { addFilesFromDisk } from "./disk-files";

const MAX_PREVIEW_COUNT = 24;

interface SystemPickerSheetProps {
  photoLibrary: FakePhotoLibrary;
  allowMultiple: boolean;
  onClose: (assetIds?: string[]) => void;
}

function AssetPreview({ photoLibrary, assetId }: { photoLibrary: FakePhotoLibrary; assetId: string }): ReactNode {
  const { data: uri } = useQuery({
    queryKey: ["asset-preview", assetId],
    queryFn: async () => URL.createObjectURL(await toDecodableBlob(await photoLibrary.readContent(assetId))),
    staleTime: Infinity,
  });
  return <Image source={uri} accessibilityLabel="" style={{ width: 40, height: 40, borderRadius: 8 }} />;
}

/** Stands in for the system's photo picker. Files from disk join the library and are picked at once. */
export function SystemPickerSheet({ photoLibrary, allowMultiple, onClose }: SystemPickerSheetProps): ReactNode {
  const [assets] = useState(() =>
    photoLibrary.listAllAssets().sort((first, second) => second.modifiedAt - first.modifiedAt),
  );
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const diskImport = useMutation({
    mutationFn: () => addFilesFromDisk(photoLibrary),
    onSuccess: (assetIds) => onClose(assetIds),
  });

  return (
    <Sheet
      title="System photo picker"
      onClose={() => onClose()}
      footer={
        <Button
          label={`Pick ${selectedIds.length}`}
          disabled={selectedIds.length === 0}
          onPress={() => onClose(selectedIds)}
        />
      }
    >
      <Button
        variant="secondary"
        icon="folder-open-outline"
        label="Choose files from disk"
        isBusy={diskImport.isPending}
        onPress={() => diskImport.mutate()}
      />
      {allowMultiple && assets.length > 0 && (
        <Button variant="plain" label="Pick all" onPress={() => onClose(assets.map((asset) => asset.assetId))} />
      )}
      <View>
        {assets.map(({ assetId, fileName }, index) => (
          <ListRow
            key={assetId}
            title={fileName}
            role="checkbox"
            isChecked={selectedIds.includes(assetId)}
            leading={index < MAX_PREVIEW_COUNT && <AssetPreview photoLibrary={photoLibrary} assetId={assetId} />}
            trailing={<CheckMark isChecked={selectedIds.includes(assetId)} />}
            onPress={() => setSelectedIds(allowMultiple ? xor(selectedIds, [assetId]) : [assetId])}
          />
        ))}
      </View>
    </Sheet>
  );
}
