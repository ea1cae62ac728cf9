import type { ReactNode } from "react";
import { IconButton as PaperIconButton } from "react-native-paper";

import { radius, size, space, themedStyles, useColors } from "../theme";
import type { IconName } from "./Icon";
import { type Tone, toneColor } from "./Text";
import type { Action } from "./TextLink";
import { raisedShadow } from "../theme/tokens/roles";

interface IconButtonProps extends Action {
  icon: IconName;
  tone?: Tone;
  look?: "tile" | "bare" | "floating";
}

export function IconButton({
  icon,
  label,
  onPress,
  testID,
  tone = "text",
  look = "tile",
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <PaperIconButton
      icon={icon}
      size={look === "floating" ? 30 : 20}
      iconColor={toneColor(useColors(), tone)}
      accessibilityLabel={label}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.bare, styles[look]]}
    />
  );
}

export function AddButton(action: Action): ReactNode {
  return <IconButton icon="add" tone="onAccent" look="floating" {...action} />;
}

const useStyles = themedStyles((colors) => ({
  bare: { width: size.touch, height: size.touch, margin: 0, borderRadius: radius.tile },
  tile: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  floating: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    width: size.addButton,
    height: size.addButton,
    borderRadius: size.addButton / 2,
    backgroundColor: colors.accent,
    boxShadow: raisedShadow,
  },
}));
