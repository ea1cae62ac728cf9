import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { layout, radius, space, themedStyles, type Tint } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

/** The ground and border of each tint. */
export const useTintStyles = themedStyles(({ tint }) => {
  const styleOf = (name: Tint): ViewStyle => ({
    backgroundColor: tint[name].ground,
    borderColor: tint[name].ink,
  });
  return {
    risk: styleOf("risk"),
    attention: styleOf("attention"),
    healthy: styleOf("healthy"),
    optimal: styleOf("optimal"),
    neutral: styleOf("neutral"),
  };
});

interface TagProps {
  label: string;
  tint: Tint;
  icon?: IconName;
  testID?: string;
}

export function Tag({ label, tint, icon, testID }: TagProps): ReactNode {
  return (
    <View style={[styles.tag, useTintStyles()[tint]]}>
      {icon && <Icon name={icon} size={14} tone={tint} />}
      <Text variant="strongCaption" tone={tint} style={layout.shrink} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
