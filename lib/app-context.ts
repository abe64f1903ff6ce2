import type { QueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import type { Platform } from "@/platform/platform";
import type { PlatformViews } from "@/platform/platform-views";
import type { Services } from "@/services/services";
import type { Stores } from "@/store/stores";

export interface AppDependencies {
  platform: Platform;
  views: PlatformViews;
  stores: Stores;
  services: Services;
  queryClient: QueryClient;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) {
    throw new Error("useAppDependencies was called outside AppContext");
  }
  return dependencies;
}

export function usePlatform(): Platform {
  return useAppDependencies().platform;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}

export function useServices(): Services {
  return useAppDependencies().services;
}
