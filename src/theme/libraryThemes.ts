import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { colorsByScheme, type Scheme } from "./tokens/roles";
import { fontFamily } from "./tokens/scales";

export function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const colors = colorsByScheme[scheme];
  const { accent, onAccent, accentSoft, card, text, border } = colors;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fontFamily.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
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
