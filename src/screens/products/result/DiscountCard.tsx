import { type ReactNode, useState } from "react";

import { Band, Card } from "../../../components/Card";
import { NumberInput } from "../../../components/form/NumberInput";
import { PriceHeadline } from "../../../components/result/ResultDetail";
import { Stat, Stats } from "../../../components/result/Stats";
import { Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { formatShare } from "../../../i18n/format";
import { RATE } from "../../../i18n/numberRules";
import { parseNumber } from "../../../i18n/parseNumber";
import type { Breakdown } from "../../../pricing/breakdown";
import { toBasisPoints } from "../../../pricing/units";
import { discounted, lowerPriceAdvice } from "../../../pricing/whatIf";

interface DiscountCardProps {
  full: Breakdown;
}

export function DiscountCard({ full }: DiscountCardProps): ReactNode {
  const t = useTexts();
  const [text, setText] = useState("10");
  const percent = parseNumber(text, RATE).value;
  const discount = percent === undefined ? null : discounted(full, toBasisPoints(percent));
  const advice = discount && lowerPriceAdvice(discount.result);
  const prompt =
    percent === undefined ? t.result.checkField(t.whatIf.discount) : t.whatIf.nothingLeft;

  return (
    <Card title={t.whatIf.promotion} icon="pricetag-outline" testID="discount">
      <NumberInput
        label={t.whatIf.discount}
        labelAt="side"
        rule={RATE}
        value={text}
        onChangeText={setText}
        testID="field-discount"
      />
      <PriceHeadline label={t.whatIf.newPrice} outcome={discount ?? undefined} prompt={prompt} />
      {discount && (
        <>
          <Stats>
            <Stat
              label={t.result.netProfit}
              value={discount.result.profit}
              testID="result-netProfit"
            />
            <Stat
              label={t.result.margin}
              value={formatShare(discount.result.margin)}
              testID="result-margin"
            />
          </Stats>
          <Band>
            <Text variant="strongCaption">
              {discount.extraSales === null
                ? t.whatIf.noVolume
                : t.whatIf.extraSales(discount.extraSales)}
            </Text>
            {advice && (
              <Text variant="strongCaption" tone="attention">
                {t.advice.text(advice.better, discount.result, advice.feeStepsAt)}
              </Text>
            )}
          </Band>
        </>
      )}
    </Card>
  );
}
