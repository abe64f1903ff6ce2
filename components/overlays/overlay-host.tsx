import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Sheet } from "@/components/ui/sheet";
import { type Overlay, overlayStore } from "@/lib/overlays";
import { Dialog } from "./dialog";
import { JobDialog } from "./job-dialog";
import { MenuRows } from "./menu-rows";
import { PromptSheet } from "./prompt-sheet";
import { ToastHost } from "./toast-host";

function renderOverlay(overlay: Overlay): ReactNode {
  switch (overlay.kind) {
    case "dialog":
      return <Dialog request={overlay.request} onClose={overlay.close} />;
    case "prompt":
      return <PromptSheet request={overlay.request} onClose={overlay.close} />;
    case "job":
      return <JobDialog request={overlay.request} />;
    case "sheet":
      return overlay.content;
    case "menu":
      return (
        <Sheet title={overlay.title} onClose={overlay.close}>
          <MenuRows items={overlay.items} onBeforePress={overlay.close} />
        </Sheet>
      );
  }
}

/** Only the topmost layer is visible to a screen reader. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = useStore(overlayStore);
  return (
    <>
      <View collapsable={false} aria-hidden={overlays.length > 0} className="flex-1">
        {children}
      </View>
      {overlays.map((overlay, index) => (
        <View
          key={overlay.id}
          collapsable={false}
          aria-hidden={index < overlays.length - 1}
          className="absolute inset-0"
        >
          {renderOverlay(overlay)}
        </View>
      ))}
      <ToastHost />
    </>
  );
}
