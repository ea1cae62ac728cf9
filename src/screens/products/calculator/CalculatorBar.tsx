import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { OwnPriceLine } from "./OwnPriceLine";
import type { FormPartProps } from "./ProductNumber";
import { useCalculation, useResultActions } from "./useCalculation";
import { ResultBar } from "../../../components/result/ResultBar";
import { Caption } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { toCents, toReais } from "../../../pricing/units";
import { SaveButton } from "../../common/RecordActions";

interface CalculatorBarProps extends FormPartProps {
  onSave: () => void;
}

export function CalculatorBar({ form, onSave }: CalculatorBarProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const { current, pickPrice, resultParams } = useResultActions(form);
  const { product, keptPrice, outcome, refused } = useCalculation(form);
  const suggests = product.direction === "marginToPrice";
  const [firstRefused] = refused;

  function explain(): void {
    const params = resultParams();
    const shown = { ...params.product, price: toReais(current().outcome?.result?.price ?? 0) };
    navigation.navigate("ProductDetail", {
      ...params,
      product: shown,
      ownPrice: params.product.price,
    });
  }

  return (
    <>
      {outcome?.result && (
        <OwnPriceLine
          shown={outcome.result}
          toSave={toCents(product.price)}
          lastPicked={toCents(keptPrice)}
          saved={toCents(form.base.price)}
          onPick={pickPrice}
        />
      )}
      <ResultBar
        outcome={outcome}
        lead={suggests ? "price" : "margin"}
        label={suggests ? t.result.suggestedPrice : t.result.realMargin}
        prompt={
          firstRefused
            ? t.result.checkField(t.productFields[firstRefused])
            : t.calculator.prompts[product.direction]
        }
        actions={<SaveButton onPress={onSave} />}
        onExplain={explain}
      />
      {outcome?.problem === "impossible" &&
        Boolean(product.otherPct || product.coversFixedCosts) && (
          <Caption>{t.calculator.otherCostsCount}</Caption>
        )}
    </>
  );
}
