import { createStore } from "zustand/vanilla";
import type { LifecycleState } from "@/platform/app-lifecycle";
import type { BiometricPrompt, BiometricResult } from "@/platform/biometrics";
import type { Platform } from "@/platform/platform";

/** Android can deliver the result just before it reports the app as active. A later return means the user had left. */
const MAX_RESUME_DELAY_MS = 2000;

/** Shows the biometric prompt. A success that arrives after the user has left the app counts as cancelled. */
export async function authenticateInForeground(
  { appLifecycle, biometrics, clock }: Pick<Platform, "appLifecycle" | "biometrics" | "clock">,
  prompt: BiometricPrompt,
): Promise<BiometricResult> {
  const lifecycleStore = createStore<LifecycleState>(() => "active");
  const unsubscribe = appLifecycle.subscribe((state) => lifecycleStore.setState(state));
  try {
    const result = await biometrics.authenticateUser(prompt);
    if (result !== "success" || lifecycleStore.getState() !== "background") {
      return result;
    }
    const successTime = clock.getCurrentTime();
    await new Promise((resolve) => lifecycleStore.subscribe(resolve));
    return Math.abs(clock.getCurrentTime() - successTime) <= MAX_RESUME_DELAY_MS ? "success" : "cancelled";
  } finally {
    unsubscribe();
  }
}
