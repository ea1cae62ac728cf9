import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTexts } from "../../i18n";
import { formatAmount, formatMarkup, formatShare } from "../../i18n/format";
import { type Breakdown, markupOf } from "../../pricing/breakdown";
import { layout, space } from "../../theme";
import { scaledWidth } from "../../theme/tokens/typography";
import { Band, Card } from "../Card";
import { Caption, Text } from "../Text";

interface MeasureProps {
  label: string;
  value: string;
  meaning: string;
  testID: string;
}

function Measure({ label, value, meaning, testID }: MeasureProps): ReactNode {
  return (
    <View accessible style={[layout.tight, styles.measure]}>
      <Text variant="overline" tone="secondaryText">
        {label}
      </Text>
      <Text variant="longFigure" testID={testID}>
        {value}
      </Text>
      <Caption>{meaning}</Caption>
    </View>
  );
}

export function MarginAndMarkup({ result }: { result: Breakdown }): ReactNode {
  const t = useTexts();
  const markup = markupOf(result);
  const price = formatAmount(result.price);
  return (
    <Card>
      <View style={styles.pair}>
        <Measure
          label={t.result.margin}
          value={formatShare(result.margin)}
          meaning={`${t.detail.marginMeaning}\n${formatAmount(result.profit)} ÷ ${price}`}
          testID="result-margin"
        />
        <Measure
          label={t.result.markup}
          value={formatMarkup(markup)}
          meaning={
            markup === null
              ? t.detail.noMarkup
              : `${t.detail.markupMeaning}\n${price} ÷ ${formatAmount(result.cost)}`
          }
          testID="result-markup"
        />
      </View>
      <Band>
        <Text variant="caption">{t.detail.marginVersusMarkup}</Text>
      </Band>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  measure: { flexGrow: 1, flexShrink: 1, flexBasis: scaledWidth(120) },
});
