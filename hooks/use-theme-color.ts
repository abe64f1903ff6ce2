import { useCSSVariable } from "uniwind";

type ColorToken =
  | "accent"
  | "background"
  | "danger"
  | "fill"
  | "foreground"
  | "muted"
  | "on-accent"
  | "outline"
  | "session"
  | "white";

/** For the props that take a color instead of a class name. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
