import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { Platform, StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";

import { renderGlyph } from "./components/Icon";
import { TextsContext, textsFor } from "./i18n";
import { useSetting } from "./store/hooks";
import { SchemeContext, size } from "./theme";
import { paperTheme } from "./theme/libraryThemes";
import { colorsByScheme } from "./theme/tokens/roles";

const PAPER_SETTINGS = { icon: renderGlyph };

interface LookProviderProps {
  children: ReactNode;
}

/** The language and the colours: the user's choice, or else the device's. */
export function LookProvider({ children }: LookProviderProps): ReactNode {
  const texts = textsFor(useSetting("language"), useLocales()[0].languageCode);
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = useSetting("theme");
  const scheme = theme === "system" ? deviceScheme : theme;

  useEffect(() => {
    void setBackgroundColorAsync(colorsByScheme[scheme].screen);
  }, [scheme]);

  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.documentElement.lang = texts.languageTag;
    document.documentElement.style.colorScheme = scheme;
  }, [texts, scheme]);

  return (
    <TextsContext value={texts}>
      <SchemeContext value={scheme}>
        <PaperProvider theme={paperTheme(scheme)} settings={PAPER_SETTINGS}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <View role="main" style={styles.column}>
            {children}
          </View>
        </PaperProvider>
      </SchemeContext>
    </TextsContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: size.column },
});
