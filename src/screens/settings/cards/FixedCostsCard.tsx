import type { ReactNode } from "react";

import { SettingNumber } from "./SettingNumber";
import { Band, Card } from "../../../components/Card";
import { Caption, Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { MONEY, NONZERO_MONEY } from "../../../i18n/numberRules";
import { fixedCostShare } from "../../../pricing/business";
import { HUNDRED_PERCENT } from "../../../pricing/units";
import { useProductSettings } from "../../../store/hooks";

function Share(): ReactNode {
  const texts = useTexts().fixedCosts;
  const settings = useProductSettings();
  const share = fixedCostShare(settings);
  if (settings.monthlyFixedCosts === 0) return null;
  const usable = share !== null && share < HUNDRED_PERCENT;
  return (
    <Band testID="fixed-cost-share">
      <Text variant="strongCaption" tone={usable ? "text" : "attention"} aria-live="polite">
        {usable ? texts.share(share) : share === null ? texts.needsSales : texts.aboveSales}
      </Text>
      {usable && <Text variant="caption">{`${texts.newCalculations} ${texts.notTwice}`}</Text>}
    </Band>
  );
}

export function FixedCostsCard(): ReactNode {
  const texts = useTexts().fixedCosts;
  return (
    <Card title={texts.cardTitle} icon="business-outline">
      <Caption>{texts.intro}</Caption>
      <SettingNumber name="monthlyFixedCosts" rule={MONEY} label={texts.costs} />
      <SettingNumber name="monthlySales" rule={NONZERO_MONEY} label={texts.sales} />
      <Share />
    </Card>
  );
}
