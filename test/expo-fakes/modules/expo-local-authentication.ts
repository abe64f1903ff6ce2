import { phone } from "../phone";

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 };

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

/** Unless the user cancels, they enter the device passcode wherever the prompt allows. */
export async function authenticateAsync({ disableDeviceFallback }) {
  const { biometricResult } = phone.controls.getState();
  return disableDeviceFallback || biometricResult === "cancelled" ? RESULTS[biometricResult] : RESULTS.success;
}
