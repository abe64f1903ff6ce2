import { format, parseISO } from "date-fns";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { DraftScreenProps } from "@/components/reports/draft-route";
import { RowGroup } from "@/components/ui/card";
import { DoneButton } from "@/components/ui/done-button";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { StackScreen } from "@/components/ui/stack-screen";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useFormatters } from "@/hooks/use-formatters";
import { useReportItems } from "@/hooks/use-report";
import { useAppDependencies } from "@/lib/app-context";
import { toWallClockDate } from "@/services/imaging/capture-time";
import { getPhotoDate } from "@/services/photos/photo-queries";
import { DraftTextField } from "./draft-text-field";

export function JobDetailsScreen({ report }: DraftScreenProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { platform, stores, views } = useAppDependencies();
  const { setFields } = useDraftEditor(report.id);
  const [firstItem] = useReportItems(report);
  const businessName = useStore(stores.businessProfileStore, (profile) => profile.name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const setJobDate = (date: Date | number): void => setFields({ jobDate: format(date, "yyyy-MM-dd") });

  function togglePicker(): void {
    if (!report.jobDate) {
      setJobDate(firstItem ? toWallClockDate(getPhotoDate(firstItem.photo)) : platform.clock.getCurrentTime());
    }
    setIsPickerOpen(!isPickerOpen || !report.jobDate);
  }

  return (
    <StackScreen title={t("builder.jobDetails")} subtitle={t("builder.allOptional")} footer={<DoneButton />}>
      <FormScrollView>
        <DraftTextField reportId={report.id} field="client" label={t("pdf.client")} autoCapitalize="words" />
        <DraftTextField reportId={report.id} field="address" label={t("pdf.address")} autoCapitalize="words" />
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title={t("pdf.jobDate")}
            value={report.jobDate ? formatDate(report.jobDate) : t("common.notSet")}
            onPress={togglePicker}
          />
          {isPickerOpen && report.jobDate && (
            <views.DatePicker
              label={t("pdf.jobDate")}
              value={parseISO(report.jobDate)}
              languageTag={i18n.language}
              onChange={setJobDate}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
          {report.jobDate && (
            <ListRow
              icon="close-circle-outline"
              title={t("builder.removeDate")}
              onPress={() => setFields({ jobDate: null })}
            />
          )}
        </RowGroup>
        <Section footnote={t("business.hint")}>
          <ListRow
            hasChevron
            icon="briefcase-outline"
            title={t("business.title")}
            value={businessName || t("common.notSet")}
            onPress={() => router.navigate("/business-profile")}
          />
        </Section>
      </FormScrollView>
    </StackScreen>
  );
}
