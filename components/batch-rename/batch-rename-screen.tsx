import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoImage } from "@/components/photos/photo-image";
import { PatternField } from "@/components/sessions/pattern-field";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section";
import { StackScreen } from "@/components/ui/stack-screen";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { usePhotos } from "@/hooks/use-photos";
import { useRoutePhotos } from "@/hooks/use-route-photos";
import { useServices, useStores } from "@/lib/app-context";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { type BatchRenameRequest, planBatchRename, validateStartNumber } from "@/services/batch-rename/batch-renamer";
import { validatePattern } from "@/services/naming/name-pattern";
import { getIds } from "@/utils/get-ids";

export function BatchRenameScreen(): ReactNode {
  const { t } = useTranslation();
  const { batchRenamer } = useServices();
  const { settingsStore } = useStores();
  const allPhotos = usePhotos();
  const { folder, photos } = useRoutePhotos();
  const [pattern, setPattern] = useState(() => settingsStore.getState().defaultPattern);
  const [startNumber, setStartNumber] = useState("1");
  const renamePhotos = useAction((request: BatchRenameRequest) => {
    batchRenamer.renamePhotos(request);
    showToast(t("common.saved"));
    goBack();
  });

  if (!folder) {
    return <NotFoundScreen />;
  }
  const request = { folderId: folder.id, folderName: folder.name, photoIds: getIds(photos), pattern, startNumber };
  const startNumberError = validateStartNumber(startNumber);
  const renames = startNumberError || validatePattern(pattern) ? [] : planBatchRename(allPhotos, request);

  return (
    <StackScreen
      shrinksForKeyboard
      title={t("features.batchRename.name")}
      subtitle={folder.name}
      footer={
        <Button
          label={t("common.applyToCount", { count: photos.length })}
          disabled={renames.length === 0}
          onPress={() => renamePhotos.run(request)}
        />
      }
    >
      <FlashList
        data={renames}
        keyExtractor={({ photo }) => photo.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-4 px-4 py-2">
            <PatternField pattern={pattern} onChange={setPattern} />
            <TextField
              label={t("batchRename.startNumber")}
              value={startNumber}
              error={startNumberError}
              inputMode="numeric"
              onChangeText={setStartNumber}
            />
            <SectionLabel text={t("common.preview")} />
          </View>
        }
        renderItem={({ item: { photo, newName } }) => (
          <ListRow
            title={newName}
            subtitle={photo.displayName}
            leading={
              <View className="size-12 overflow-hidden rounded-lg bg-fill">
                <PhotoImage photo={photo} />
              </View>
            }
          />
        )}
      />
    </StackScreen>
  );
}
