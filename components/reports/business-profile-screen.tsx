import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { SourceImage } from "@/components/photos/source-image";
import { DoneButton } from "@/components/ui/done-button";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { ListRow } from "@/components/ui/list-row";
import { Footnote, Section } from "@/components/ui/section";
import { StackScreen } from "@/components/ui/stack-screen";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { useServices, useStores } from "@/lib/app-context";
import { toDocumentRef } from "@/platform/file-system";
import { REPORT_TEXT_LIMITS } from "@/services/reports/report-limits";

export function BusinessProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { logoService } = useServices();
  const { businessProfileStore } = useStores();
  const { name, contact, logoPath } = useStore(businessProfileStore);
  const pickLogo = useAction(logoService.pickBusinessLogo);
  const removeLogo = useAction(logoService.removeBusinessLogo);

  return (
    <StackScreen title={t("business.title")} footer={<DoneButton />}>
      <FormScrollView>
        <Footnote text={t("business.hint")} />
        <TextField
          label={t("business.name")}
          value={name}
          limit={REPORT_TEXT_LIMITS.businessName}
          autoCapitalize="words"
          onChangeText={(text) => businessProfileStore.updateState({ name: text })}
        />
        <TextField
          multiline
          label={t("business.contact")}
          placeholder={t("business.contactHint")}
          value={contact}
          limit={REPORT_TEXT_LIMITS.businessContact}
          onChangeText={(text) => businessProfileStore.updateState({ contact: text })}
        />
        <Section label={t("common.logo")}>
          {logoPath && (
            <View className="h-28 bg-white p-3">
              <SourceImage
                source={toDocumentRef(logoPath)}
                variant="uncached"
                contentFit="contain"
                label={t("common.logo")}
              />
            </View>
          )}
          <ListRow icon="image-outline" title={t("common.chooseLogo")} onPress={pickLogo.run} />
          {logoPath && (
            <ListRow isDestructive icon="trash-outline" title={t("business.removeLogo")} onPress={removeLogo.run} />
          )}
        </Section>
      </FormScrollView>
    </StackScreen>
  );
}
