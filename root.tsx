import "@/theme.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { LaunchErrorScreen } from "@/components/shell/launch-error-screen";
import { AppContext, type AppDependencies } from "@/lib/app-context";
import { launchApp } from "@/lib/launch-app";
import type { Platform } from "@/platform/platform";
import type { PlatformViews } from "@/platform/platform-views";
import { routeContext } from "@/routes";
import { runInBackground } from "@/utils/run-in-background";

export interface AppEnvironment {
  platform: Platform;
  views: PlatformViews;
  /** Rendered above the routes, with access to the stores and services. */
  overlay?: ReactNode;
}

type LaunchState = { dependencies: AppDependencies; overlay: ReactNode } | { error: unknown } | null;

const FIRST_ROUTES = ["./_layout.tsx", "./(tabs)/_layout.tsx", "./(tabs)/index.tsx"];

function Root({ loadEnvironment }: { loadEnvironment: () => Promise<AppEnvironment> }): ReactNode {
  const [state, setState] = useState<LaunchState>(null);

  useEffect(() => {
    if (state) {
      hideSplashScreen();
      return;
    }
    loadEnvironment()
      .then(async ({ platform, views, overlay }) => {
        const pendingDependencies = launchApp(platform, views);
        // The first screen's modules are evaluated while the stored data is being read.
        FIRST_ROUTES.forEach((route) => routeContext(route));
        setState({ dependencies: await pendingDependencies, overlay });
      })
      .catch((error: unknown) => setState({ error }));
  }, [loadEnvironment, state]);

  if (!state) {
    return null;
  }
  if ("error" in state) {
    return <LaunchErrorScreen error={state.error} retry={() => setState(null)} />;
  }
  return (
    <AppContext value={state.dependencies}>
      <ExpoRoot context={routeContext} />
      {state.overlay}
    </AppContext>
  );
}

export function registerApp(loadEnvironment: () => Promise<AppEnvironment>): void {
  runInBackground("preventAutoHideAsync", preventAutoHideAsync());
  registerRootComponent(() => <Root loadEnvironment={loadEnvironment} />);
}
