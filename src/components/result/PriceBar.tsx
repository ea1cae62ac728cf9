import type { ReactNode } from "react";
import { View } from "react-native";

import { useTexts } from "../../i18n";
import type { Breakdown, Line } from "../../pricing/breakdown";
import { layout, space, themedStyles } from "../../theme";
import { lineColors } from "../../theme/tokens/roles";
import { Text } from "../Text";

interface PriceBarProps {
  result: Breakdown;
  lines: Line[];
}

/** Where the price goes. With a loss, a second bar shows how far along the costs the price reaches. */
export function PriceBar({ result, lines }: PriceBarProps): ReactNode {
  const t = useTexts();
  const styles = useStyles();
  return (
    <View aria-hidden style={layout.tight}>
      <View style={styles.bar}>
        {lines
          .filter((line) => line.amount > 0)
          .map(({ kind, amount }) => (
            <View
              key={kind}
              style={[styles.part, { flexGrow: amount, backgroundColor: lineColors[kind] }]}
            />
          ))}
      </View>
      {result.profit < 0 && (
        <>
          <View style={[styles.bar, styles.thin]}>
            <View style={[styles.part, styles.covered, { flexGrow: result.price }]} />
            <View style={[styles.part, styles.uncovered, { flexGrow: -result.profit }]} />
          </View>
          <View style={layout.spread}>
            <Text variant="strongCaption" tone="secondaryText">
              {t.detail.covered}
            </Text>
            <Text variant="strongCaption" tone="risk">
              {t.detail.uncovered(-result.profit)}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    gap: space.xxs,
    height: 20,
    borderRadius: space.sm,
    overflow: "hidden",
  },
  thin: { height: space.sm },
  part: { flexBasis: 0, minWidth: space.xs },
  covered: { backgroundColor: colors.secondaryText },
  uncovered: { backgroundColor: colors.tint.risk.ink },
}));
