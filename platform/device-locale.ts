import type { TextDirection } from "@/models/language";

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  getRegionCode(): string | null;
  getLayoutDirection(): TextDirection;
  /** Reloads the app on a phone. */
  setLayoutDirection(direction: TextDirection): Promise<void>;
}
