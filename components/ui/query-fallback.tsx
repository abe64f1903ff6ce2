import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getErrorMessage } from "@/lib/error-messages";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" title={getErrorMessage(error)}>
      <Button variant="secondary" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}

/** What a screen shows while `query` has no data: a skeleton, or the error. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <View role="progressbar" aria-label={t("common.loading")} className="gap-4">
      <View className="h-32 rounded-2xl bg-fill" />
      <View className="h-52 rounded-2xl bg-fill opacity-60" />
    </View>
  );
}
