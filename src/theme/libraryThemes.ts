import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { configureFonts, type ProviderProps } from "react-native-paper";

import { colorsByScheme, type Scheme } from "./tokens/roles";
import { fontFamily } from "./tokens/scales";

/** Built from nothing: importing Paper's own themes would load every component that it has. */
export function paperTheme(scheme: Scheme): ProviderProps["theme"] {
  const colors = colorsByScheme[scheme];
  const { accent, onAccent, accentSoft, card, text, border } = colors;
  return {
    dark: scheme === "dark",
    fonts: configureFonts({
      config: { fontFamily: fontFamily.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentSoft,
      onPrimaryContainer: text,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: accentSoft,
      onSecondaryContainer: text,
      background: colors.screen,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.field,
      onSurfaceDisabled: colors.secondaryText,
      outline: border,
      outlineVariant: border,
      error: colors.tint.risk.ink,
      backdrop: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const { accent, screen, bar, text, border, tint } = colorsByScheme[scheme];
  return {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: accent,
      background: screen,
      card: bar,
      text,
      border,
      notification: tint.risk.ink,
    },
  };
}
