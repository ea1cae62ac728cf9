import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { layout, size, space } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text, type Tone } from "./Text";

export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

interface TextLinkProps extends Action {
  icon?: IconName;
  /** Any tone but the accent is underlined, to stand out from the text around it. */
  tone?: Tone;
}

export function TextLink({
  label,
  onPress,
  testID,
  icon,
  tone = "accent",
}: TextLinkProps): ReactNode {
  return (
    <Tappable onPress={onPress} testID={testID} style={styles.link}>
      <Text
        variant="strong"
        tone={tone}
        style={[layout.shrink, tone !== "accent" && styles.underlined]}
      >
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} tone={tone} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xxs,
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: "100%",
  },
  underlined: { textDecorationLine: "underline" },
});
