import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { Icon } from "../components/Icon";
import { Tappable } from "../components/Tappable";
import { Text, Pinned } from "../components/Text";
import { useTexts } from "../i18n";
import { circle, space, themedStyles } from "../theme";
import type { TabRoutes } from "./routes";

const ICONS = { products: "pricetags", services: "people", settings: "settings" } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useTexts();
  const styles = useStyles();

  function open({ key, name }: { key: string; name: string }): void {
    // A tab's own stack goes back to its first screen on this event.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Pinned>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          return (
            <Tappable
              key={route.key}
              // VoiceOver has no trait for a tab.
              role={Platform.OS === "ios" ? "button" : "tab"}
              aria-selected={active}
              onPress={() => open(route)}
              style={styles.tab}
              testID={`tab-${name}`}
            >
              <View collapsable={false} style={[styles.circle, active && styles.active]}>
                <Icon
                  name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={22}
                  tone={active ? "onAccent" : "secondaryText"}
                />
              </View>
              <Text variant="strongCaption" tone={active ? "text" : "secondaryText"}>
                {t.tabs[name]}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Pinned>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  tab: { flex: 1, alignItems: "center", gap: space.xxs, paddingVertical: 6 },
  circle: circle(38),
  active: { backgroundColor: colors.accent },
}));
