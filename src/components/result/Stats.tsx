import type { ReactNode } from "react";
import { View } from "react-native";

import { NO_VALUE } from "../../i18n/format";
import type { Cents } from "../../pricing/units";
import { layout, space, themedStyles } from "../../theme";
import { Amount } from "../Amount";
import { Text, type Tone } from "../Text";

/** Figures side by side, which move to a new line rather than be cut. */
export function Stats({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.stats}>{children}</View>
    </View>
  );
}

interface StatProps {
  label: string;
  /** An amount, or any other figure as text. */
  value: Cents | string | undefined;
  tone?: Tone;
  testID?: string;
}

export function Stat({ label, value, tone, testID }: StatProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.stat}>
      <Text variant="overline" tone="secondaryText" style={layout.centredText}>
        {label}
      </Text>
      {typeof value === "number" ? (
        <Amount cents={value} tone={tone} testID={testID} />
      ) : (
        <Text variant="value" tone={tone} style={layout.centredText} testID={value && testID}>
          {value ?? NO_VALUE}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Hides the rule at the left of each line's first figure.
  clip: { overflow: "hidden" },
  stats: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md, marginLeft: -1 },
  stat: {
    flexGrow: 1,
    maxWidth: "100%",
    alignItems: "center",
    gap: space.xxs,
    paddingHorizontal: space.xs,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
