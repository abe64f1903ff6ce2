import { z } from "zod";
import { LANGUAGES } from "./language";

export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** Null follows the device. */
  languageOverride: z.enum(LANGUAGES).nullable(),
  /** Set across the reload that applies a direction, so that a reload without effect cannot loop. */
  requestedDirection: z.enum(["ltr", "rtl"]).nullable(),
  hasAcceptedStampNotice: z.boolean(),
  acknowledgedUnreadableCount: z.int(),
  defaultPattern: z.string(),
  flashMode: z.enum(["off", "auto", "on"]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type FlashMode = Settings["flashMode"];

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  languageOverride: null,
  requestedDirection: null,
  hasAcceptedStampNotice: false,
  acknowledgedUnreadableCount: 0,
  defaultPattern: "{folder}_{seq}",
  flashMode: "off",
};
