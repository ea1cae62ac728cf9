import { createContext, use } from "react";
import { StyleSheet, type ViewStyle } from "react-native";

import { type Colors, colorsByScheme, type Scheme } from "./tokens/roles";
import { space } from "./tokens/scales";
import { scaledWidth } from "./tokens/typography";

export { type Colors, radius, size, type Tint } from "./tokens/roles";
export { space };

export const SchemeContext = createContext<Scheme>("light");

export function useColors(): Colors {
  return colorsByScheme[use(SchemeContext)];
}

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(colorsByScheme[scheme])));
  return () => sheetFor(use(SchemeContext));
}

/** A round frame with its content centred. */
export function circle(diameter: number): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: "center",
    justifyContent: "center",
  };
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  end: { marginLeft: "auto" },
  aboveList: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  stack: { gap: space.md },
  tight: { gap: space.xs },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  /** Sides apart on one line, and one under the other when they do not fit. */
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  /** The side of a spread that takes the spare width. If it could shrink, Yoga would never wrap it. */
  lead: { flexGrow: 1, maxWidth: "100%", flexBasis: scaledWidth(110) },
  centredText: { textAlign: "center" },
});
