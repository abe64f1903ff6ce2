export interface Biometrics {
  /** True if a strong biometric is enrolled. */
  isAvailable(): Promise<boolean>;
  /** The device passcode is not accepted. */
  authenticateUser(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}
