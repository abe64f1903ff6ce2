export interface ScreenPrivacy {
  /** While enabled, the app switcher does not show the screen. */
  setProtectionEnabled(isEnabled: boolean): Promise<void>;
}
