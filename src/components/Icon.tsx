import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useColors } from "../theme";
import { type Tone, toneColor } from "./Text";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the control or the text beside it carries the name. */
export function Icon({ name, size = 20, tone = "accent" }: IconProps): ReactNode {
  return renderGlyph({ name, size, color: toneColor(useColors(), tone) });
}

/** Paper draws its icons with this too. */
export function renderGlyph({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color?: string;
}): ReactNode {
  return <Ionicons name={name as IconName} size={size} color={color} aria-hidden />;
}
