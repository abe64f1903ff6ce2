import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { StackScreen } from "@/components/ui/stack-screen";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("common.notFound")}>
      <EmptyState icon="help-circle-outline" title={t("common.notFoundMessage")} />
    </StackScreen>
  );
}
