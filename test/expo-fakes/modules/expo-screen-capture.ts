import { createNativeError, IS_IOS, phone } from "../phone";

async function setAppSwitcherProtection(isEnabled) {
  if (!IS_IOS) {
    throw createNativeError("ERR_UNAVAILABLE");
  }
  phone.isScreenProtected = isEnabled;
}

/** Only on Android does it also hide the screen from the app switcher. */
async function setCapturePrevention(isEnabled) {
  phone.isScreenProtected = isEnabled && !IS_IOS;
}

export const enableAppSwitcherProtectionAsync = () => setAppSwitcherProtection(true);
export const disableAppSwitcherProtectionAsync = () => setAppSwitcherProtection(false);
export const preventScreenCaptureAsync = () => setCapturePrevention(true);
export const allowScreenCaptureAsync = () => setCapturePrevention(false);
