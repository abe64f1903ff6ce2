import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DraftScreenProps } from "@/components/reports/draft-route";
import { DoneButton } from "@/components/ui/done-button";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { RadioRow } from "@/components/ui/radio-row";
import { Section } from "@/components/ui/section";
import { StackScreen } from "@/components/ui/stack-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useFormatters } from "@/hooks/use-formatters";
import { usePaperSize } from "@/hooks/use-report";
import type { ReportOptions } from "@/models/report";
import { MAX_PDF_BYTES } from "@/services/reports/images/image-plan";
import { ReportEstimate } from "./report-estimate";

export function OptionsScreen({ report }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { setOptions } = useDraftEditor(report.id);
  const paperSize = usePaperSize(report);
  const { options } = report;

  function renderSwitch(name: Exclude<keyof ReportOptions, "paperSize" | "quality">, subtitle?: string): ReactNode {
    return (
      <SwitchRow
        title={t(`reports.options.${name}`)}
        subtitle={subtitle}
        value={options[name]}
        onValueChange={(value) => setOptions({ [name]: value })}
      />
    );
  }

  return (
    <StackScreen
      title={t("builder.options")}
      subtitle={t("builder.optionsRemembered")}
      footer={
        <>
          <ReportEstimate report={report} />
          <DoneButton />
        </>
      }
    >
      <FormScrollView>
        <Section label={t("builder.fileSize")}>
          {(["email", "print"] as const).map((quality) => (
            <RadioRow
              key={quality}
              title={t(`reports.qualities.${quality}`)}
              subtitle={t(`reports.qualityHints.${quality}`, { size: formatBytes(MAX_PDF_BYTES[quality]) })}
              isChecked={quality === options.quality}
              onPress={() => setOptions({ quality })}
            />
          ))}
        </Section>
        <Section label={t("builder.underEachPhoto")}>
          {renderSwitch("showCaptureTime")}
          {renderSwitch("showPhotoName")}
          {renderSwitch("showCoordinates")}
        </Section>
        <Section label={t("builder.extraPages")}>
          {renderSwitch("hasCoverPage")}
          {renderSwitch("hasPhotoLog", t("builder.photoLogHint"))}
        </Section>
        <Section label={t("builder.paperSize")}>
          {(["a4", "letter"] as const).map((size) => (
            <RadioRow
              key={size}
              title={t(`reports.paperSizes.${size}`)}
              isChecked={size === paperSize}
              onPress={() => setOptions({ paperSize: size })}
            />
          ))}
        </Section>
      </FormScrollView>
    </StackScreen>
  );
}
