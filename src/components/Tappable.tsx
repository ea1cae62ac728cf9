import type { KeyboardEvent, ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Its text is the accessible name. */
  children: ReactNode;
}

export function Tappable({ onPress, style, role = "button", ...rest }: TappableProps): ReactNode {
  // In a browser, Space presses only buttons by itself.
  const keyboard = role !== "button" && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " ") return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...keyboard}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
