import { PixelRatio, Platform, type TextStyle } from "react-native";

import { fontFamily } from "./scales";

interface TextRole {
  size: number;
  weight: keyof typeof fontFamily;
  /** How far the system's text size may enlarge it, for text in bars and text that is large already. */
  maxScale?: number;
}

const ROLES = {
  figure: { size: 30, weight: "bold", maxScale: 1.15 },
  mediumFigure: { size: 26, weight: "bold", maxScale: 1.2 },
  longFigure: { size: 21, weight: "bold", maxScale: 1.3 },
  title: { size: 18, weight: "bold", maxScale: 1.4 },
  value: { size: 15, weight: "bold", maxScale: 1.7 },
  field: { size: 16, weight: "regular", maxScale: 1.6 },
  button: { size: 15, weight: "semibold", maxScale: 1.4 },
  control: { size: 13, weight: "semibold", maxScale: 1.7 },
  heading: { size: 15, weight: "semibold" },
  body: { size: 14, weight: "regular" },
  strong: { size: 14, weight: "semibold" },
  caption: { size: 12, weight: "regular" },
  strongCaption: { size: 12, weight: "semibold" },
  overline: { size: 11, weight: "semibold" },
} satisfies Record<string, TextRole>;

export type TextVariant = keyof typeof ROLES;
const TEXT_ROLES: Record<TextVariant, TextRole> = ROLES;

export const MAX_TEXT_SCALE = 2;
export const PINNED_TEXT_SCALE = 1.3;

// Phones enlarge text by themselves. A browser leaves pixel sizes alone, so its setting is applied here.
const browserScale =
  Platform.OS === "web" ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** A width that grows with the text inside it. */
export function scaledWidth(width: number): number {
  return width * Math.min(browserScale * PixelRatio.getFontScale(), ROLES.field.maxScale);
}

export function maxScaleOf(variant: TextVariant, limit = MAX_TEXT_SCALE): number {
  return Math.min(TEXT_ROLES[variant].maxScale ?? limit, limit);
}

export function textStyle(variant: TextVariant, limit = MAX_TEXT_SCALE): TextStyle {
  const { size, weight } = TEXT_ROLES[variant];
  const fontSize = size * Math.min(browserScale, maxScaleOf(variant, limit));
  return {
    fontFamily: fontFamily[weight],
    fontSize,
    lineHeight: Math.round(fontSize * (size > 20 ? 1.2 : 1.4)),
    ...(variant === "overline" && { textTransform: "uppercase", letterSpacing: 0.3 }),
  };
}
