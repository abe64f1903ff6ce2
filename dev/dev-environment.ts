import type { ReactNode } from "react";
import type { Platform } from "@/platform/platform";
import type { PlatformViews } from "@/platform/platform-views";

/** What differs between a browser and a phone. The dev entry adds the fakes that both use. */
export interface DevEnvironment {
  adapters: Omit<Platform, "billing" | "clock" | "stampService">;
  views: Omit<PlatformViews, "AdSlot">;
  overlay: ReactNode;
}
