import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { radius, size, space, useColors } from "../theme";
import type { IconName } from "./Icon";
import { maxScaleOf, textStyle } from "../theme/tokens/typography";

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: "primary" | "secondary" | "danger";
  icon?: IconName;
  busy?: boolean;
  /** Shares the width of a ButtonRow. */
  grows?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  busy,
  grows,
  testID,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const ground = { primary: colors.accent, secondary: colors.field, danger: colors.tint.risk.ink };
  return (
    <PaperButton
      mode={kind === "secondary" ? "outlined" : "contained"}
      buttonColor={ground[kind]}
      textColor={kind === "secondary" ? colors.text : colors.onAccent}
      icon={icon}
      loading={busy}
      onPress={() => !busy && onPress()}
      accessibilityLabel={label}
      maxFontSizeMultiplier={maxScaleOf("button")}
      style={[styles.button, grows && styles.grows]}
      contentStyle={styles.content}
      labelStyle={[styles.label, grows && !icon && styles.snugLabel]}
      testID={testID}
    >
      {label}
    </PaperButton>
  );
}

interface ButtonRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ButtonRow({ children, style }: ButtonRowProps): ReactNode {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.field, maxWidth: "100%" },
  grows: { flexGrow: 1 },
  content: { minHeight: size.button },
  label: textStyle("button"),
  snugLabel: { marginHorizontal: space.md },
  row: { flexDirection: "row", alignItems: "center", flexWrap: "wrap", gap: space.md },
});
