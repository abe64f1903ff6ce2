import { fromByteArray } from "base64-js";
import { clamp } from "lodash-es";
import { lazy, type ReactNode, Suspense, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { ErrorState } from "@/components/ui/query-fallback";
import { useServices } from "@/lib/app-context";
import { AppError } from "@/models/app-error";
import type { ReportRevision } from "@/models/report";

const PdfViewer = lazy(() => import("./pdf-viewer"));

const MAX_ZOOM = 4;
const ZOOM_STEP = 1.6;

export function PdfPreview({ revision }: { revision: ReportRevision }): ReactNode {
  const { t } = useTranslation();
  const { reportDeliveryService } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  const [zoom, setZoom] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const scaleZoom = (scale: number): void => setZoom((value) => clamp(value * scale, 1, MAX_ZOOM));

  if (hasFailed) {
    return (
      <ErrorState
        error={new AppError("reports.errors.pdfUnreadable", `Loading ${revision.pdfPath} failed`)}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <View className="flex-1 bg-fill">
      <Suspense fallback={<ActivityIndicator aria-label={t("common.loading")} className="m-auto" />}>
        <PdfViewer
          dom={{ scrollEnabled: false, style: { flex: 1, backgroundColor: "transparent" } }}
          label={revision.name}
          byteLength={revision.bytes}
          zoom={zoom}
          readRange={async (offset, length) =>
            fromByteArray(await reportDeliveryService.readPdfRange(revision, offset, length))
          }
          onPageChange={async (value) => setPageNumber(value)}
          onPinch={async (scale) => scaleZoom(scale)}
          onError={async () => setHasFailed(true)}
        />
      </Suspense>
      <View className="absolute bottom-3 flex-row items-center self-center rounded-full border border-separator bg-card shadow-lg">
        <IconButton
          icon="remove"
          label={t("reports.zoomOut")}
          disabled={zoom === 1}
          onPress={() => scaleZoom(1 / ZOOM_STEP)}
        />
        <AppText variant="footnote" maxFontSizeMultiplier={1.3} className="font-semibold">
          {t("pdf.pageNumber", { pageNumber, pageCount: revision.pageCount })}
        </AppText>
        <IconButton
          icon="add"
          label={t("reports.zoomIn")}
          disabled={zoom === MAX_ZOOM}
          onPress={() => scaleZoom(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
