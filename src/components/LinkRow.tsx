import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout, radius, size, space, themedStyles } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Caption, Text } from "./Text";
import type { Action } from "./TextLink";

/** The frame of a list's row. */
export const useRowStyles = themedStyles((colors) => ({
  frame: {
    padding: 14,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
}));

interface LinkRowProps extends Action {
  icon?: IconName;
  detail?: string;
  destructive?: boolean;
  /** A row of a list, rather than a line in a card. */
  framed?: boolean;
}

export function LinkRow({
  label,
  icon,
  detail,
  destructive,
  framed,
  onPress,
  testID,
}: LinkRowProps): ReactNode {
  const { frame } = useRowStyles();
  return (
    <Tappable onPress={onPress} testID={testID} style={[styles.row, framed && frame]}>
      {icon && <Icon name={icon} tone={destructive ? "risk" : "accent"} />}
      <View style={layout.fill}>
        <Text variant="heading" tone={destructive ? "risk" : "text"}>
          {label}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </View>
      <Icon name="chevron-forward" size={16} tone="secondaryText" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: size.touch },
});
