import { createContext, type ReactNode, use } from "react";
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { type Colors, type Tint, useColors } from "../theme";
import {
  MAX_TEXT_SCALE,
  maxScaleOf,
  PINNED_TEXT_SCALE,
  textStyle,
  type TextVariant,
} from "../theme/tokens/typography";

export type Tone = "text" | "secondaryText" | "accent" | "onAccent" | Tint;

const TextScaleLimit = createContext<number>(MAX_TEXT_SCALE);

/** Wraps what does not scroll. Large text grows less there, to leave room for the content. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return <TextScaleLimit value={PINNED_TEXT_SCALE}>{children}</TextScaleLimit>;
}

export function toneColor(colors: Colors, tone: Tone): string {
  return tone in colors.tint ? colors.tint[tone as Tint].ink : colors[tone as Exclude<Tone, Tint>];
}

const styles = new Map<string, TextStyle>();

function styleFor(variant: TextVariant, color: string, limit: number): TextStyle {
  const key = variant + color + limit;
  const style =
    styles.get(key) ??
    StyleSheet.create({ text: { ...textStyle(variant, limit), color, maxWidth: "100%" } }).text;
  styles.set(key, style);
  return style;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({ variant = "body", tone = "text", style, ...rest }: TextProps): ReactNode {
  const limit = use(TextScaleLimit);
  const base = styleFor(variant, toneColor(useColors(), tone), limit);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(variant, limit)}
      // Unlike View, Text does not pass aria-live on to Android.
      accessibilityLiveRegion={rest["aria-live"] === "polite" ? "polite" : undefined}
      style={[base, style]}
      {...rest}
    />
  );
}

/** Small print under a field or a figure. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" tone="secondaryText" {...props} />;
}
