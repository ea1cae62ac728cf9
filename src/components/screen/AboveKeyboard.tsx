import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, Platform, View } from "react-native";

import { layout } from "../../theme";

const [SHOW, HIDE] =
  Platform.OS === "ios"
    ? (["keyboardWillShow", "keyboardWillHide"] as const)
    : (["keyboardDidShow", "keyboardDidHide"] as const);

interface AboveKeyboardProps {
  /** How much of the content's end the keyboard may cover. */
  bottomInset: number;
  children: ReactNode;
}

/**
 * Fills the window from its top, and ends where the keyboard begins: neither iOS nor an edge-to-edge
 * Android window is resized for it. KeyboardAvoidingView misses a keyboard that is already open,
 * as it is when one form opens another.
 */
export function AboveKeyboard({ bottomInset, children }: AboveKeyboardProps): ReactNode {
  const [height, setHeight] = useState(0);
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOW, ({ endCoordinates }) => setKeyboardTop(endCoordinates.screenY)),
      Keyboard.addListener(HIDE, () => setKeyboardTop(undefined)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  const paddingBottom = keyboardTop ? Math.max(0, height - bottomInset - keyboardTop) : 0;
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[layout.fill, { paddingBottom }]}
      testID="screen"
    >
      {children}
    </View>
  );
}
