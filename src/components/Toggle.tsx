import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { lightTap } from "../device/haptics";
import { layout, size, useColors } from "../theme";
import { Caption, Text } from "./Text";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

export function Toggle({ label, value, onChange, testID }: ToggleProps): ReactNode {
  const colors = useColors();

  function toggle(): void {
    lightTap();
    onChange(!value);
  }

  return (
    <View style={styles.target}>
      {/* A system switch is lower than a thumb, so the space around it responds too. */}
      <Pressable aria-hidden tabIndex={-1} onPress={toggle} style={StyleSheet.absoluteFill} />
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={toggle}
        color={colors.accent}
        style={styles.switch}
        testID={testID}
      />
    </View>
  );
}

export function ToggleRow({ hint, ...toggle }: ToggleProps & { hint: string }): ReactNode {
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text variant="strong">{toggle.label}</Text>
        <Caption>{hint}</Caption>
      </View>
      <Toggle {...toggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: "center" },
  switch: Platform.OS === "web" ? { height: 24 } : {},
});
