export { AppShell as default } from "@/components/shell/app-shell";
export { LaunchErrorScreen as ErrorBoundary } from "@/components/shell/launch-error-screen";

/** Puts the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: "(tabs)" };
