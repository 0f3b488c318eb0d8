import Ionicons from "@expo/vector-icons/Ionicons";

import { useColors } from "../hooks/useColors";
import type { Tone } from "./Text";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, tone = "text", color }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
