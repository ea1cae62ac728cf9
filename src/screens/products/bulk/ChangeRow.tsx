import type { ReactNode } from "react";
import { View } from "react-native";

import { useRowStyles } from "../../../components/LinkRow";
import { HealthBadge } from "../../../components/result/HealthBadge";
import { Caption, Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { formatMoney, formatShare } from "../../../i18n/format";
import type { ProductChange } from "../../../pricing/bulk";
import { toCents } from "../../../pricing/units";
import { layout } from "../../../theme";

interface ChangeRowProps {
  change: ProductChange;
  field: "productCost" | "price";
}

export function ChangeRow({ change, field }: ChangeRowProps): ReactNode {
  const t = useTexts();
  const { before, after, was, now } = change;
  const amounts = [before, after].map((product) => formatMoney(toCents(product[field])));
  return (
    <View accessible style={[useRowStyles().frame, layout.tight]} testID="change-row">
      <Text variant="heading">{before.name}</Text>
      <View style={layout.spread}>
        <Caption>{t.productFields[field]}</Caption>
        <Text variant="value">{amounts.join(" → ")}</Text>
      </View>
      {was && now && (
        <View style={layout.spread}>
          <Caption>{`${t.result.margin} ${formatShare(was.margin)} → ${formatShare(now.margin)}`}</Caption>
          <View style={[layout.wrap, layout.shrink]}>
            {was.health !== now.health && <Caption>{`${t.health[was.health]} →`}</Caption>}
            <HealthBadge health={now.health} />
          </View>
        </View>
      )}
    </View>
  );
}
