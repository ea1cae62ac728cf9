import { type ReactNode, useDeferredValue } from "react";

import type { FormPartProps } from "./ProductNumber";
import { useCalculation, useResultActions } from "./useCalculation";
import { Card, Divider } from "../../../components/Card";
import { Stat, Stats } from "../../../components/result/Stats";
import { useTexts } from "../../../i18n";
import { formatMarkup, formatShare } from "../../../i18n/format";
import { markupOf } from "../../../pricing/breakdown";
import { NextSteps } from "../result/NextSteps";

function Results({ form }: FormPartProps): ReactNode {
  const t = useTexts();
  const { resultParams } = useResultActions(form);
  // The bar has the figures that are watched while typing, and these follow it.
  const { product, outcome } = useDeferredValue(useCalculation(form));
  const result = outcome?.result;
  const nextSteps = <NextSteps params={resultParams} />;
  return (
    <>
      <Stats>
        <Stat label={t.result.margin} value={result && formatShare(result.margin)} />
        <Stat
          label={t.result.markup}
          value={result && formatMarkup(markupOf(result))}
          testID="result-markup"
        />
      </Stats>
      <Divider />
      <Stats>
        <Stat label={t.result.revenue} value={result?.price} testID="result-revenue" />
        <Stat
          label={product.taxMode === "mei" ? t.result.estimatedTaxes : t.result.taxes}
          value={result?.taxes}
          testID="result-taxes"
        />
        <Stat label={t.result.netProfit} value={result?.profit} testID="result-netProfit" />
      </Stats>
      {result && nextSteps}
    </>
  );
}

export function ResultsCard({ form }: FormPartProps): ReactNode {
  return (
    <Card testID="results">
      <Results form={form} />
    </Card>
  );
}
