import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import type { AdSlot } from "@/platform/platform-views";
import type { Controls } from "./controls";

export function createFakeAdSlot(controls: Controls): AdSlot {
  return function FakeAdSlot({ onLoad, onError }) {
    const requestAd = useEffectEvent(() => {
      const { adMode, isOnline, adRequestCount } = controls.getState();
      controls.setState({ adRequestCount: adRequestCount + 1 });
      if (isOnline && adMode === "succeed") {
        onLoad();
      } else {
        onError();
      }
    });
    useEffect(() => requestAd(), []);

    return (
      <View className="h-[50px] items-center justify-center rounded-xl border border-dashed border-outline">
        <AppText variant="footnote" tone="muted">
          Sample ad
        </AppText>
      </View>
    );
  };
}
