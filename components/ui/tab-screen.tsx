import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./app-text";

export const TAB_BAR_HEIGHT = 62;
const TAB_BAR_MARGIN = 12;

/** `contentInset` is the space that content must leave for the floating bar. */
export function useTabBarLayout(): { bottomOffset: number; contentInset: number } {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);
  return { bottomOffset, contentInset: bottomOffset + TAB_BAR_HEIGHT + TAB_BAR_MARGIN };
}

export function TabScreen({
  title,
  subtitle,
  action,
  children,
}: {
  title: string;
  subtitle: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="px-4 pt-4 pb-3">
        <View className="min-h-11 flex-row items-center gap-3">
          <AppText role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
            {title}
          </AppText>
          {action}
        </View>
        <AppText variant="callout" tone="muted" maxFontSizeMultiplier={1.3}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** Holds a tab's main action above the floating bar. */
export function TabFooter({ children }: { children: ReactNode }): ReactNode {
  const { contentInset } = useTabBarLayout();
  return (
    <View className="px-4 pt-3" style={{ paddingBottom: contentInset }}>
      {children}
    </View>
  );
}

export function TabScrollView({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const { contentInset } = useTabBarLayout();
  return (
    <>
      <ScrollView tabIndex={0}>
        <View className="gap-5 px-4 pt-1" style={{ paddingBottom: footer ? 8 : contentInset }}>
          {children}
        </View>
      </ScrollView>
      {footer ? <TabFooter>{footer}</TabFooter> : null}
    </>
  );
}
