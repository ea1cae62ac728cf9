import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTexts } from "../../i18n";
import { formatShare } from "../../i18n/format";
import type { Breakdown } from "../../pricing/breakdown";
import { layout, space } from "../../theme";
import { Amount } from "../Amount";
import { Caption, Text } from "../Text";
import { HealthBadge } from "./HealthBadge";

interface PriceSummaryProps {
  name: string;
  detail: string;
  result: Breakdown | undefined;
  /** Shown under the price. */
  note?: ReactNode;
}

/** The inside of a product's or a project's row. */
export function PriceSummary({ name, detail, result, note }: PriceSummaryProps): ReactNode {
  const t = useTexts();
  return (
    <View style={styles.summary}>
      <View style={layout.spread}>
        <View style={layout.lead}>
          <Text variant="heading">{name}</Text>
          <Caption>{detail}</Caption>
        </View>
        <Amount variant="title" cents={result?.price} />
      </View>
      <View style={layout.wrap}>
        {result && <HealthBadge health={result.health} />}
        <Caption style={layout.grow}>
          {result ? `${t.result.margin} ${formatShare(result.margin)}` : t.result.noPrice}
        </Caption>
        {note}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: space.sm },
});
