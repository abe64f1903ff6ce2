import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useStore } from "zustand";
import { AppIcon } from "@/components/ui/app-icon";
import { Sheet } from "@/components/ui/sheet";
import type { Controls } from "@/dev/fakes/controls";
import { useAppDependencies } from "@/lib/app-context";
import { showSheet } from "@/lib/overlays";
import { StoreControls } from "./store-controls";

export function DevPanel({
  controls,
  header,
  footer,
}: {
  controls: Controls;
  header?: ReactNode;
  footer?: ReactNode;
}): ReactNode {
  const { services, queryClient } = useAppDependencies();
  const isButtonVisible = useStore(controls, (state) => state.isPanelButtonVisible);

  async function openPanel(): Promise<void> {
    await showSheet((close) => (
      <Sheet title="Dev panel" onClose={close}>
        {header}
        <StoreControls controls={controls} />
        {footer}
      </Sheet>
    ));
    // Closing the panel acts as a return to the foreground.
    services.entitlementService.getCurrentPlan();
    await Promise.allSettled([
      services.entitlementService.refreshEntitlement(),
      services.captureService.recoverCaptures(),
      queryClient.invalidateQueries(),
    ]);
  }

  return (
    isButtonVisible && (
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={openPanel}
        style={{
          position: "absolute",
          top: "42%",
          right: 0,
          paddingVertical: 16,
          paddingHorizontal: 2,
          borderTopLeftRadius: 8,
          borderBottomLeftRadius: 8,
          backgroundColor: "#6d28d9",
        }}
      >
        <AppIcon name="construct" size={12} tone="white" />
      </Pressable>
    )
  );
}
