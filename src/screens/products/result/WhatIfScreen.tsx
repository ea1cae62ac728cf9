import type { ReactNode } from "react";
import { View } from "react-native";

import { DiscountCard } from "./DiscountCard";
import { useProductResult } from "./useProductResult";
import { Amount } from "../../../components/Amount";
import { Band, Card } from "../../../components/Card";
import { LinkRow, useRowStyles } from "../../../components/LinkRow";
import { HealthBadge } from "../../../components/result/HealthBadge";
import { Stat, Stats } from "../../../components/result/Stats";
import { Screen } from "../../../components/screen/Screen";
import { Tappable } from "../../../components/Tappable";
import { Caption, Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { formatShare } from "../../../i18n/format";
import type { ScreenProps } from "../../../navigation/routes";
import { type Breakdown, breakDown } from "../../../pricing/breakdown";
import { monthlyBills, productSale } from "../../../pricing/product";
import { priceForMargin } from "../../../pricing/solver";
import { toCents } from "../../../pricing/units";
import { breakEvenUnits, contributionOf, shelfPrices } from "../../../pricing/whatIf";
import { useProductSettings } from "../../../store/hooks";
import { layout } from "../../../theme";

interface ShelfPriceProps {
  result: Breakdown;
  onPress: () => void;
}

function ShelfPrice({ result, onPress }: ShelfPriceProps): ReactNode {
  const t = useTexts();
  return (
    <Tappable onPress={onPress} style={[useRowStyles().frame, layout.wrap]} testID="shelf-price">
      <View style={layout.grow}>
        <Amount variant="title" tone="accent" cents={result.price} />
        <Caption>{`${t.result.margin} ${formatShare(result.margin)}`}</Caption>
      </View>
      <HealthBadge health={result.health} />
    </Tappable>
  );
}

export function WhatIfScreen({ route, navigation }: ScreenProps<"WhatIf">): ReactNode {
  const t = useTexts();
  const settings = useProductSettings();
  const { product } = route.params;
  const { subtitle, pick } = useProductResult(route.params);
  const full = breakDown(productSale(product, settings), toCents(product.price));
  const bills = monthlyBills(product, settings);
  const units = breakEvenUnits(full, bills);

  return (
    <Screen title={t.whatIf.title} subtitle={subtitle}>
      <DiscountCard full={full} />
      <Card title={t.whatIf.breakEven} icon="scale-outline" testID="break-even">
        <Stats>
          <Stat
            label={t.whatIf.lowestPrice}
            value={priceForMargin(full.sale, 0).result?.price}
            testID="result-lowestPrice"
          />
          <Stat
            label={t.whatIf.contribution}
            value={contributionOf(full)}
            testID="result-contribution"
          />
        </Stats>
        <Caption>{t.whatIf.contributionMeaning}</Caption>
        {bills > 0 && (
          <Band>
            <Text variant="strongCaption">
              {units === null ? t.whatIf.noVolume : t.whatIf.units(units, bills)}
            </Text>
          </Band>
        )}
        {settings.monthlyFixedCosts === 0 && (
          <LinkRow
            label={t.fixedCosts.title}
            detail={t.whatIf.needsFixedCosts}
            onPress={() => navigation.navigate("FixedCosts")}
            testID="fixed-costs-open"
          />
        )}
      </Card>
      <Card title={t.whatIf.shelfPrices} icon="pricetags-outline">
        <Caption>{t.whatIf.shelfHint}</Caption>
        {shelfPrices(full).map((result) => (
          <ShelfPrice
            key={result.price}
            result={result}
            onPress={() => pick({ price: result.price })}
          />
        ))}
      </Card>
    </Screen>
  );
}
