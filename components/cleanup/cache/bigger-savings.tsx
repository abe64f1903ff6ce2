import { sumBy } from "lodash-es";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAction } from "@/hooks/use-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useGroupSelections } from "@/hooks/use-group-selections";
import { useServices, useStores } from "@/lib/app-context";
import { confirmAction } from "@/lib/overlays";
import { listSupersededRevisions } from "@/services/reports/report-queries";

export function BiggerSavings({
  onOpenDuplicates,
  onSpaceFreed,
}: {
  onOpenDuplicates: () => void;
  onSpaceFreed: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { reportArchiveService } = useServices();
  const oldRevisions = listSupersededRevisions(useStore(useStores().revisionStore));
  const { groupsQuery, selections, unscannedCount } = useGroupSelections("duplicates");
  const duplicateBytes = sumBy(selections, ({ photos, keeper }) => sumBy(photos, "bytes") - keeper.bytes);
  const duplicateSavings =
    duplicateBytes === 0 && unscannedCount > 0 ? t("cache.notScanned") : formatBytes(duplicateBytes);

  const deleteOldRevisions = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("cache.deleteRevisionsTitle"),
      message: t("cache.deleteRevisionsMessage"),
      details: oldRevisions.map(({ name, revisionNumber, bytes }) => ({
        title: name,
        subtitle: `${t("reports.revision", { revisionNumber })} · ${formatBytes(bytes)}`,
      })),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reportArchiveService.deleteSupersededRevisions();
      onSpaceFreed();
    }
  });

  return (
    <Section label={t("cache.biggerSavings")}>
      {oldRevisions.length > 0 && (
        <ListRow
          hasChevron
          icon="documents-outline"
          title={t("cache.oldRevisions")}
          value={formatBytes(sumBy(oldRevisions, "bytes"))}
          onPress={deleteOldRevisions.run}
        />
      )}
      <ListRow
        hasChevron
        icon="copy-outline"
        title={t("cache.duplicatePhotos")}
        value={groupsQuery.isSuccess ? duplicateSavings : undefined}
        onPress={onOpenDuplicates}
      />
    </Section>
  );
}
