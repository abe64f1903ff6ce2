import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { AppText } from "@/components/ui/app-text";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { StackScreen } from "@/components/ui/stack-screen";

export function LegalScreen(): ReactNode {
  const { t } = useTranslation();
  const { page } = useLocalSearchParams<{ page: string }>();
  if (page !== "terms" && page !== "privacy") {
    return <NotFoundScreen />;
  }
  return (
    <StackScreen title={t(`legal.${page}.title`)}>
      <FormScrollView>
        <AppText selectable>{t(`legal.${page}.body`)}</AppText>
      </FormScrollView>
    </StackScreen>
  );
}
