import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { IconButton } from "@/components/ui/icon-button";
import { StackScreen } from "@/components/ui/stack-screen";
import { Toolbar } from "@/components/ui/toolbar";
import { useFormatters } from "@/hooks/use-formatters";
import { usePdfDelivery } from "@/hooks/use-pdf-delivery";
import { useRevisions } from "@/hooks/use-report";
import { useStores } from "@/lib/app-context";
import { type MenuItem, showMenu } from "@/lib/overlays";
import { PdfPreview } from "./pdf-preview";

const CHANNELS = [
  { channel: "share", icon: "share-outline" },
  { channel: "email", icon: "mail-outline" },
  { channel: "print", icon: "print-outline" },
  { channel: "save", icon: "download-outline" },
] as const;

export function PdfScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime } = useFormatters();
  const { revisionId, share } = useLocalSearchParams<{ revisionId: string; share?: string }>();
  const revision = useStore(useStores().revisionStore, (revisions) => revisions.get(revisionId));
  const revisions = useRevisions(revision?.reportId ?? "");
  const deliverPdf = usePdfDelivery();

  // Clearing the parameter keeps a restored screen from opening the share sheet again.
  const shareOnce = useEffectEvent(() => {
    if (revision) {
      router.setParams({ share: undefined });
      deliverPdf.run(revision, "share");
    }
  });
  useEffect(() => {
    if (share === "true") {
      shareOnce();
    }
  }, [share]);

  if (!revision) {
    return <NotFoundScreen />;
  }

  function openRevisionMenu(): void {
    const items = revisions.map(({ id, revisionNumber, createdAt }): MenuItem => ({
      label: `${t("reports.revision", { revisionNumber })} · ${formatDateTime(Date.parse(createdAt))}`,
      icon: id === revisionId ? "checkmark-circle" : "document-text-outline",
      onPress: () => router.setParams({ revisionId: id }),
    }));
    showMenu(t("reports.revisions"), items);
  }

  return (
    <StackScreen
      title={revision.name}
      subtitle={`${t("reports.revision", { revisionNumber: revision.revisionNumber })} · ${formatBytes(revision.bytes)}`}
      headerActions={
        <>
          {revisions.length > 1 && (
            <IconButton icon="time-outline" label={t("reports.revisions")} onPress={openRevisionMenu} />
          )}
          <IconButton
            icon="create-outline"
            label={t("common.edit")}
            onPress={() => router.dismissTo(`/report/${revision.reportId}`)}
          />
        </>
      }
      footer={
        <Toolbar
          items={CHANNELS.map(({ channel, icon }) => ({
            label: t(`reports.channels.${channel}`),
            icon,
            onPress: () => deliverPdf.run(revision, channel),
          }))}
        />
      }
    >
      <PdfPreview key={revision.id} revision={revision} />
    </StackScreen>
  );
}
