import type { ReactNode } from "react";
import { View } from "react-native";
import { ErrorState } from "@/components/ui/query-fallback";

/** Needs no provider, so it also serves as the routes' error boundary. */
export function LaunchErrorScreen({ error, retry }: { error: unknown; retry: () => void }): ReactNode {
  return (
    <View className="flex-1 justify-center bg-background">
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}
