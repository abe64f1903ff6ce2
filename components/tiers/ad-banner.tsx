import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useHasFeature } from "@/hooks/use-plan";
import { useAppDependencies } from "@/lib/app-context";
import type { AdSlot } from "@/platform/platform-views";

function CollapsibleSlot({ Slot }: { Slot: AdSlot }): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View testID="ad-banner" aria-hidden={!isLoaded} className={isLoaded ? "px-4 pb-3" : "h-0 overflow-hidden"}>
      <Slot onLoad={() => setIsLoaded(true)} onError={() => setIsLoaded(false)} />
    </View>
  );
}

/** Takes space in the layout, so it covers nothing. A paid tier never mounts the slot. */
export function AdBanner(): ReactNode {
  const { views } = useAppDependencies();
  const isAdFree = useHasFeature("noAds");
  return !isAdFree && views.AdSlot && <CollapsibleSlot Slot={views.AdSlot} />;
}
