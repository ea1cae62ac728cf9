import { type ReactNode, useRef, useState } from "react";
import { Animated, type GestureResponderEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";

import { useTexts } from "../../i18n";
import { radius, space } from "../../theme";
import { Icon } from "../Icon";
import { useRowStyles } from "../LinkRow";
import { useTintStyles } from "../Tag";
import { Tappable } from "../Tappable";

const SWIPE_TO_DELETE = 72;

interface DeletableRowProps {
  onPress: () => void;
  /** Called by a swipe to the left, a long press or the screen reader's action. It should ask first. */
  onDelete: () => void;
  testID: string;
  children: ReactNode;
}

/** Needs a GestureHandlerRootView around its list. */
export function DeletableRow({
  onPress,
  onDelete,
  testID,
  children,
}: DeletableRowProps): ReactNode {
  const t = useTexts();
  const { frame } = useRowStyles();
  const tints = useTintStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const longPressed = useRef(false);
  // The gesture is set up once, even when the row goes on to show another record.
  const onSwiped = useLatestCallback(onDelete);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-space.md)
    .failOffsetY([-space.md, space.md])
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationX }) => offset.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX }, released) => {
      if (released && translationX < -SWIPE_TO_DELETE) onSwiped();
      Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: false }).start(() =>
        setSwiping(false),
      );
    });

  function handleLongPress(): void {
    longPressed.current = true;
    onDelete();
  }

  // A browser turns the end of a long press into a click on whatever is under the finger by then.
  function swallowClick(event: GestureResponderEvent): void {
    if (longPressed.current && event.cancelable) event.preventDefault();
    longPressed.current = false;
  }

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} onTouchEnd={swallowClick}>
        {swiping && (
          <View style={[StyleSheet.absoluteFill, styles.behind, tints.risk]}>
            <Icon name="trash-outline" size={24} tone="risk" />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <Tappable
            // A swipe with a mouse ends in a click.
            onPress={() => !swiping && onPress()}
            onLongPress={handleLongPress}
            accessibilityActions={[{ name: "delete", label: t.common.delete }]}
            onAccessibilityAction={onDelete}
            style={frame}
            testID={testID}
          >
            {children}
          </Tappable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  behind: {
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: space.xl,
    borderRadius: radius.row,
  },
});
