import { z } from "zod";
import { LANGUAGES } from "./language";

export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** Null follows the device. */
  languageOverride: z.enum(LANGUAGES).nullable(),
  defaultPattern: z.string(),
  flashMode: z.enum(["off", "auto", "on"]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type FlashMode = Settings["flashMode"];

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  languageOverride: null,
  defaultPattern: "{folder}_{seq}",
  flashMode: "off",
};
