import { focusManager, MutationCache, QueryClient } from "@tanstack/react-query";
import type { AppLifecycle } from "@/platform/app-lifecycle";
import { showError } from "./error-messages";

export function createQueryClient(appLifecycle: AppLifecycle): QueryClient {
  focusManager.setEventListener((setFocused) => appLifecycle.subscribe((state) => setFocused(state === "active")));
  return new QueryClient({
    mutationCache: new MutationCache({ onError: (error) => void showError(error) }),
    defaultOptions: { queries: { networkMode: "always", retry: false }, mutations: { networkMode: "always" } },
  });
}
