export type BiometricResult = "success" | "failure" | "cancelled";

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** True if a strong biometric is enrolled. */
  isAvailable(): Promise<boolean>;
  /** The device passcode is not accepted. */
  authenticateUser(prompt: BiometricPrompt): Promise<BiometricResult>;
  /** Accepts a biometric or the device passcode. True without a prompt on a device that has neither. */
  confirmDeviceOwner(message: string): Promise<boolean>;
}
