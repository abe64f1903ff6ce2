import { AppState } from "react-native";
import type { AppLifecycle } from "@/platform/app-lifecycle";

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active" || state === "background" ? state : "inactive"),
    );
    return () => subscription.remove();
  },
};
