export interface ScreenPrivacy {
  /** While enabled, the app switcher and screenshots do not show the screen. */
  setProtectionEnabled(isEnabled: boolean): Promise<void>;
}
