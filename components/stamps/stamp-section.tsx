import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAction } from "@/hooks/use-action";
import { useStampPhotos } from "@/hooks/use-stamp-photos";
import { useServices, useStores } from "@/lib/app-context";
import type { Photo } from "@/models/photo";

const STATUS_ICONS = { pending: "hourglass-outline", confirmed: "ribbon", failed: "alert-circle-outline" } as const;

export function StampSection({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { photoStamper } = useServices();
  const stamp = useStore(useStores().stampStore, (stamps) => stamps.get(photo.stampId ?? ""));
  const stampPhotos = useStampPhotos();
  const shareProof = useAction(photoStamper.shareProof);
  const proof = stamp?.proof;

  return (
    <Section label={t("stamps.title")} footnote={t("stamps.meaning")}>
      {!photoStamper.isAvailable && !proof && (
        <ListRow icon="information-circle-outline" title={t("stamps.errors.notConfigured")} />
      )}
      {photoStamper.isAvailable && !stamp && (
        <ListRow icon="ribbon-outline" title={t("stamps.stamp")} onPress={() => stampPhotos.run([photo.id])} />
      )}
      {stamp && (
        <ListRow
          icon={STATUS_ICONS[stamp.status]}
          title={t(`stamps.statuses.${stamp.status}`)}
          subtitle={stamp.status === "pending" ? t("stamps.pendingHint") : undefined}
        />
      )}
      {stamp && photo.sha256 && stamp.sha256 !== photo.sha256 && (
        <ListRow icon="information-circle-outline" title={t("stamps.coversOriginal")} />
      )}
      {stamp?.status === "failed" && (
        <Button variant="plain" label={t("common.retry")} onPress={() => stampPhotos.run([photo.id])} />
      )}
      {stamp?.txRef && <ListRow title={t("stamps.reference")} subtitle={stamp.txRef} />}
      {proof && <ListRow title={t("stamps.transaction")} subtitle={proof.txHash} />}
      {proof && (
        <ListRow
          icon="share-outline"
          title={t("stamps.shareProof")}
          subtitle={t("stamps.proofContents")}
          onPress={() => shareProof.run(photo, proof)}
        />
      )}
    </Section>
  );
}
