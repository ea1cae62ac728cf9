import type { ReactNode } from "react";
import { View } from "react-native";

import { useTexts } from "../../i18n";
import { formatShare } from "../../i18n/format";
import type { Line } from "../../pricing/breakdown";
import { layout, space, themedStyles } from "../../theme";
import { lineColors } from "../../theme/tokens/roles";
import { Amount } from "../Amount";
import { Caption, Text } from "../Text";

interface BreakdownLineProps {
  line: Line;
}

export function BreakdownLine({ line }: BreakdownLineProps): ReactNode {
  const styles = useStyles();
  const { name, meaning } = useTexts().lines[line.kind];
  const isProfit = line.kind === "profit";
  return (
    <View accessible style={[styles.line, !isProfit && styles.ruled]}>
      <View style={layout.spread}>
        <View style={[layout.row, layout.shrink]}>
          <View
            style={[
              styles.swatch,
              line.amount < 0 ? styles.loss : { backgroundColor: lineColors[line.kind] },
            ]}
          />
          <Text variant={isProfit ? "value" : "strong"} style={layout.shrink}>
            {name}
          </Text>
        </View>
        <View style={styles.figures}>
          {!isProfit && (
            <Text variant="value" aria-hidden>
              −
            </Text>
          )}
          <Amount cents={line.amount} tone={isProfit ? "accent" : "text"} testID="line-amount" />
          <Caption style={styles.share}>{formatShare(line.share)}</Caption>
        </View>
      </View>
      <Caption style={styles.meaning}>{meaning}</Caption>
    </View>
  );
}

const SWATCH = 10;

const useStyles = themedStyles((colors) => ({
  line: { gap: space.xxs },
  ruled: { paddingBottom: space.md, borderBottomWidth: 1, borderColor: colors.border },
  swatch: { width: SWATCH, height: SWATCH, borderRadius: 3 },
  loss: { backgroundColor: colors.tint.risk.ink },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexGrow: 1,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.xs,
  },
  share: { minWidth: 44, paddingLeft: space.xs, textAlign: "right" },
  meaning: { paddingLeft: SWATCH + space.sm },
}));
