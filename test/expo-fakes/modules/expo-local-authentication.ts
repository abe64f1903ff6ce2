import { phone } from "../phone";

export const SecurityLevel = { SECRET: 1, BIOMETRIC_STRONG: 3 };

const RESULTS = {
  success: { success: true },
  failure: { success: false, error: "authentication_failed" },
  cancelled: { success: false, error: "user_cancel" },
  notEnrolled: { success: false, error: "not_enrolled" },
};

export async function getEnrolledLevelAsync() {
  const isEnrolled = phone.controls.getState().biometricResult !== "notEnrolled";
  return isEnrolled ? SecurityLevel.BIOMETRIC_STRONG : SecurityLevel.SECRET;
}

/** The user knows the device passcode and enters it wherever the prompt allows. */
export async function authenticateAsync({ disableDeviceFallback }) {
  return disableDeviceFallback ? RESULTS[phone.controls.getState().biometricResult] : RESULTS.success;
}
