import { FlashList } from "@shopify/flash-list";
import { sumBy } from "lodash-es";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SectionLabel } from "@/components/ui/section";
import { TabFooter } from "@/components/ui/tab-screen";
import { useAction } from "@/hooks/use-action";
import { useDeletionWarning } from "@/hooks/use-deletion-warning";
import { useFormatters } from "@/hooks/use-formatters";
import { type GroupKind, useGroupSelections } from "@/hooks/use-group-selections";
import { useJobRunner } from "@/hooks/use-job-runner";
import { useServices } from "@/lib/app-context";
import { showBatchResult } from "@/lib/batch-result";
import { confirmAction } from "@/lib/overlays";
import { hasErrorCode } from "@/models/app-error";
import { AbortError } from "@/utils/job";
import { GroupPhotoCard } from "./group-photo-card";

export function PhotoGroupsTab({ kind }: { kind: GroupKind }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { duplicateRemover, photoScanner } = useServices();
  const runJob = useJobRunner();
  const getDeletionWarning = useDeletionWarning();
  const groups = useGroupSelections(kind);
  const { selections, unscannedCount, regroupPhotos } = groups;
  const [skippedCount, setSkippedCount] = useState(0);
  const selectedPhotos = selections.flatMap((selection) => selection.selectedPhotos);
  const count = selectedPhotos.length;
  const needsScan = unscannedCount > skippedCount;
  const scopeText = t("cleanup.scope");

  const scanPhotos = useAction(async () => {
    const result = await runJob(t("cleanup.scanning"), photoScanner.scanPhotos);
    setSkippedCount(result.skippedItems.length);
    await regroupPhotos();
    await showBatchResult(result, t("cleanup.scanned", { count: result.succeededCount }));
  });

  const deleteSelected = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("photos.deleteTitle", { count }),
      message: getDeletionWarning(selectedPhotos),
      confirmLabel: t("photos.deleteFromDevice"),
      isDestructive: true,
    });
    if (isConfirmed) {
      const deletion = runJob(t("cleanup.scanning"), (options) =>
        duplicateRemover.deleteSelections(selections, options),
      );
      await deletion.then(regroupPhotos, async (error: unknown) => {
        // Cancelling or refusing the prompt changes nothing, so the user's ticks stay.
        if (!(error instanceof AbortError) && !hasErrorCode(error, "photos.errors.nothingDeleted")) {
          await regroupPhotos();
        }
        throw error;
      });
    }
  });

  return (
    <>
      <FlashList
        data={selections.flatMap((selection, groupIndex) =>
          selection.photos.map((photo) => ({ photo, selection, groupIndex })),
        )}
        keyExtractor={({ photo }) => photo.id}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          selections.length > 0 && needsScan ? (
            <Banner message={scopeText} actions={[{ label: t("cleanup.scan"), onPress: scanPhotos.run }]} />
          ) : null
        }
        ListEmptyComponent={
          groups.groupsQuery.isSuccess ? (
            <EmptyState
              icon={needsScan ? "copy-outline" : "checkmark-circle-outline"}
              title={needsScan ? t(`cleanup.find.${kind}`) : t(`cleanup.noneFound.${kind}`)}
              message={scopeText}
            />
          ) : (
            <QueryFallback query={groups.groupsQuery} />
          )
        }
        renderItem={({ item: { photo, selection, groupIndex } }) => (
          <>
            {photo === selection.photos[0] && (
              <View className="pt-3 pb-2">
                <SectionLabel text={t("cleanup.group", { index: groupIndex + 1, total: selections.length })} />
              </View>
            )}
            <GroupPhotoCard photo={photo} selection={selection} groups={groups} />
          </>
        )}
      />
      <TabFooter>
        {selections.length > 0 ? (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t("cleanup.deleteSelected", { count, size: formatBytes(sumBy(selectedPhotos, "bytes")) })}
            disabled={count === 0}
            isBusy={deleteSelected.isRunning}
            onPress={deleteSelected.run}
          />
        ) : (
          unscannedCount > 0 && <Button icon="scan" label={t("cleanup.scan")} onPress={scanPhotos.run} />
        )}
      </TabFooter>
    </>
  );
}
