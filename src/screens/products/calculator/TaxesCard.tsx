import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { RULES } from "./productForm";
import { type FormPartProps, ProductNumber } from "./ProductNumber";
import { useCalculation } from "./useCalculation";
import { Band, Card } from "../../../components/Card";
import { ChoiceField } from "../../../components/form/fields";
import { AS_EDIT } from "../../../components/form/useEditor";
import { Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { tidyNumber } from "../../../i18n/format";
import { TAX_MODES } from "../../../model/choices";
import { MEI_ACTIVITIES } from "../../../pricing/brazil/mei";
import { linesOf } from "../../../pricing/breakdown";
import { monthlyDas } from "../../../pricing/business";
import { useProductSettings } from "../../../store/hooks";
import { FindRateLink } from "../../common/FindRateLink";

function DasEstimate({ form }: FormPartProps): ReactNode {
  const t = useTexts();
  const { product, outcome } = useCalculation(form);
  const das = monthlyDas(useProductSettings(), product.meiActivity);
  const line = outcome?.result && linesOf(outcome.result).find(({ kind }) => kind === "das");
  return (
    <Band testID="das-estimate">
      {line && <Text variant="strongCaption">{t.mei.estimate(line.amount, line.share)}</Text>}
      <Text variant="caption">{t.mei.fixedPayment(das)}</Text>
    </Band>
  );
}

export function TaxesCard({ form }: FormPartProps): ReactNode {
  const t = useTexts();
  const { control, setValue } = form;
  const isMei = useWatch({ control, name: "taxMode" }) === "mei";
  const findRate = (
    <FindRateLink
      annex="I"
      onFound={(percent) => setValue("taxPct", tidyNumber(percent, RULES.taxPct), AS_EDIT)}
    />
  );

  return (
    <Card title={t.result.taxes} icon="receipt-outline" action={!isMei && findRate}>
      <ChoiceField
        control={control}
        name="taxMode"
        label={t.result.taxes}
        options={TAX_MODES}
        labelOf={(mode) => t.taxModes[mode]}
      />
      {isMei ? (
        <>
          <ChoiceField
            control={control}
            name="meiActivity"
            look="chip"
            label={t.mei.activity}
            showLabel
            options={MEI_ACTIVITIES}
            labelOf={(activity) => t.mei[activity]}
          />
          <ProductNumber form={form} name="meiMonthlyUnits" hint={t.mei.unitsHint} />
          <DasEstimate form={form} />
        </>
      ) : (
        <ProductNumber form={form} name="taxPct" />
      )}
    </Card>
  );
}
