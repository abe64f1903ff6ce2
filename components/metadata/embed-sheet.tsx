import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/lib/app-context";
import { getErrorMessage } from "@/lib/error-messages";
import { showToast } from "@/lib/toast";
import { IMAGE_FORMATS, type Photo } from "@/models/photo";
import { hasText } from "@/services/metadata/jpeg/text-metadata";
import { getEmbeddedText } from "@/services/metadata/metadata-embedder";

export function EmbedSheet({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { metadataEmbedder } = useServices();
  const [failure, setFailure] = useState<string | null>(null);
  const { caption, keywords } = getEmbeddedText(photo);
  // Empty text still removes what a JPEG holds, but it is no reason to convert another format.
  const hasChange = photo.format === "jpeg" || hasText({ caption, keywords });

  const embedMetadata = useAction(() =>
    metadataEmbedder.embedMetadata(photo.id, `${photo.displayName}_${t("metadata.originalSuffix")}`).then(
      ({ isOldVersionKept }) => {
        onClose();
        showToast(isOldVersionKept ? t("metadata.embeddedAndKept") : t("metadata.embedded"));
      },
      (error: unknown) => setFailure(getErrorMessage(error)),
    ),
  );

  return (
    <Sheet
      title={t("metadata.embed")}
      onClose={onClose}
      footer={
        <Button
          label={failure ? t("common.retry") : t("metadata.saveVersion")}
          disabled={photo.metadataEmbedded || !hasChange}
          isBusy={embedMetadata.isRunning}
          onPress={embedMetadata.run}
        />
      }
    >
      {failure && <Banner icon="alert-circle-outline" message={failure} />}
      {photo.format !== "jpeg" && (
        <Banner message={t("metadata.conversion", { replace: { format: IMAGE_FORMATS[photo.format].label } })} />
      )}
      <Section label={t("metadata.preview")} footnote={t("metadata.explanation")}>
        <ListRow title={t("metadata.caption")} subtitle={caption || t("common.notSet")} />
        <ListRow title={t("features.tags.name")} subtitle={keywords.join(", ") || t("common.notSet")} />
      </Section>
    </Sheet>
  );
}
