import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import type { Biometrics } from "@/platform/biometrics";

export const biometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async authenticateUser({ message, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      fallbackLabel: "",
      disableDeviceFallback: true,
      biometricsSecurityLevel: "strong",
    });
    if (result.success) {
      return "success";
    }
    return result.error === "authentication_failed" || result.error === "lockout" ? "failure" : "cancelled";
  },
  confirmDeviceOwner: async (promptMessage) =>
    (await getEnrolledLevelAsync()) === SecurityLevel.NONE || (await authenticateAsync({ promptMessage })).success,
};
