import { Redirect } from "expo-router";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import { TAB_BAR_HEIGHT, useTabBarLayout } from "@/components/ui/tab-screen";
import { Touchable } from "@/components/ui/touchable";
import { useStores } from "@/lib/app-context";
import { mergeClassNames } from "@/utils/merge-class-names";

const TABS = [
  { routeName: "index", icon: "folder", labelKey: "folders.title" },
  { routeName: "search", icon: "search", labelKey: "search.title" },
  { routeName: "reports", icon: "document-text", labelKey: "reports.title" },
  { routeName: "cleanup", icon: "sparkles", labelKey: "cleanup.title" },
  { routeName: "settings", icon: "settings", labelKey: "settings.title" },
] as const;

function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { bottomOffset } = useTabBarLayout();
  return (
    <View
      role="tablist"
      className="absolute inset-x-3 flex-row rounded-full border border-separator bg-card p-1 shadow-lg"
      style={{ bottom: bottomOffset, height: TAB_BAR_HEIGHT }}
    >
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const tone = isSelected ? "accent" : "muted";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            className={mergeClassNames(
              "min-w-11 shrink grow items-center justify-center gap-0.5 rounded-full px-0.5",
              isSelected && "bg-accent-soft",
            )}
            onPress={() => navigation.navigate(routeName)}
          >
            <AppIcon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
            <AppText
              tone={tone}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1}
              className="text-[11px] font-semibold"
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function MainTabs(): ReactNode {
  const hasCompletedOnboarding = useStore(useStores().settingsStore, (settings) => settings.hasCompletedOnboarding);
  if (!hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />} />;
}
