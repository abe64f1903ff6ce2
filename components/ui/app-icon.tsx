import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { useTextDirection } from "@/hooks/use-text-direction";
import { useThemeColor } from "@/hooks/use-theme-color";
import type { IconName } from "@/lib/icon-name";
import type { Tone } from "./app-text";

const DIRECTIONAL_ICONS: IconName[] = ["chevron-back", "chevron-forward", "arrow-undo-outline"];

/** Decorative: the control around it carries the label. */
export function AppIcon({
  name,
  size = 22,
  tone = "accent",
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const color = useThemeColor(tone);
  const isMirrored = useTextDirection() === "rtl" && DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons aria-hidden name={name} size={size} color={color} style={isMirrored && { transform: [{ scaleX: -1 }] }} />
  );
}
