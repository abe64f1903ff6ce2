import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { LayoutDirection, useUniwind } from "uniwind";
import { useStore } from "zustand";
import { OverlayHost } from "@/components/overlays/overlay-host";
import { useTextDirection } from "@/hooks/use-text-direction";
import { useThemeColor } from "@/hooks/use-theme-color";
import { useAppDependencies } from "@/lib/app-context";
import { showDialog } from "@/lib/overlays";
import { startBackgroundTasks } from "@/services/background-tasks";

export function AppShell(): ReactNode {
  const { t } = useTranslation();
  const { platform, queryClient, services, stores } = useAppDependencies();
  const direction = useTextDirection();
  const baseTheme = useUniwind().theme === "dark" ? DarkTheme : DefaultTheme;
  const background = useThemeColor("background");
  const hasWriteFailed = useStore(stores.database.statusStore, (status) => status.hasWriteFailed);

  useEffect(
    () => startBackgroundTasks(services, platform.appLifecycle, stores.photoStore),
    [services, platform, stores],
  );

  useEffect(() => {
    if (hasWriteFailed) {
      void showDialog({ title: t("storage.errors.writeFailed") });
    }
  }, [hasWriteFailed, t]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
            <LocaleProvider direction={direction}>
              <LayoutDirection rtl={direction === "rtl"}>
                <StatusBar style="auto" />
                {/* react-native-web mirrors its controls by `dir`, a prop that React Native's types lack. */}
                <View className="flex-1" {...{ dir: direction }}>
                  <OverlayHost>
                    <Stack screenOptions={{ headerShown: false }} />
                  </OverlayHost>
                </View>
              </LayoutDirection>
            </LocaleProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
