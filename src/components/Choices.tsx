import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, size, space, themedStyles } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import type { Action } from "./TextLink";

interface ChipProps extends Action {
  icon?: IconName;
  /** Leave it out for a chip that acts instead of choosing. */
  selected?: boolean;
  look?: "chip" | "segment";
}

export function Chip({
  label,
  icon,
  selected,
  look = "chip",
  onPress,
  testID,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      onPress={onPress}
      testID={testID}
      style={[styles.option, styles[look], selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} />}
      <Text
        variant="control"
        tone={selected ? "onAccent" : look === "chip" ? "text" : "secondaryText"}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export interface ChoicesProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  showLabel?: boolean;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (option: Value) => void;
  look?: "chip" | "segment";
  idPrefix?: string;
  /** Chips that follow the options. */
  children?: ReactNode;
}

/** One of a few options, as a segmented control or as chips. */
export function Choices<Value extends string>(props: ChoicesProps<Value>): ReactNode {
  const {
    label,
    showLabel,
    options,
    labelOf,
    value,
    onChange,
    look = "segment",
    idPrefix = "choice",
    children,
  } = props;
  const styles = useStyles();
  return (
    <View style={styles.labelled}>
      {showLabel && (
        <Text tone="secondaryText" style={styles.groupLabel}>
          {label}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={look === "chip" ? styles.chips : styles.segments}
      >
        {options.map((option) => (
          <Chip
            key={option}
            look={look}
            label={labelOf(option)}
            selected={option === value}
            onPress={() => option !== value && onChange(option)}
            testID={`${idPrefix}-${option}`}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  labelled: { gap: 6 },
  groupLabel: { paddingHorizontal: space.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  segments: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: space.xxs,
    borderRadius: radius.row,
    backgroundColor: colors.field,
  },
  option: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: "100%",
  },
  chip: {
    paddingHorizontal: 14,
    borderRadius: size.touch / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, minWidth: "30%", paddingHorizontal: 6, borderRadius: radius.tile },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1, textAlign: "center" },
}));
