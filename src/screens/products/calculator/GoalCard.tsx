import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { RULES } from "./productForm";
import { type FormPartProps, ProductNumber } from "./ProductNumber";
import { useCalculation, useResultActions } from "./useCalculation";
import { Card } from "../../../components/Card";
import { ChoiceField } from "../../../components/form/fields";
import { AS_EDIT } from "../../../components/form/useEditor";
import { useTexts } from "../../../i18n";
import { fieldText } from "../../../i18n/format";
import { DIRECTIONS } from "../../../model/choices";
import { findById } from "../../../model/lookup";
import type { ProductInputs } from "../../../model/types";
import { atOwnPrice } from "../../../pricing/product";
import { toReais } from "../../../pricing/units";
import { useProductSettings } from "../../../store/hooks";
import { LowerPriceNotice } from "../result/LowerPriceNotice";

function Advice({ form }: FormPartProps): ReactNode {
  const settings = useProductSettings();
  const { pickPrice } = useResultActions(form);
  const { product, outcome } = useCalculation(form);
  const channel = findById(settings.channels, product.channelId);
  const current = outcome && atOwnPrice(product, settings).result;
  return (
    channel &&
    current && <LowerPriceNotice channel={channel} current={current} onPick={pickPrice} />
  );
}

export function GoalCard({ form }: FormPartProps): ReactNode {
  const t = useTexts();
  const { control, setValue, base } = form;
  const { current } = useResultActions(form);
  const [direction, channelId] = useWatch({ control, name: ["direction", "channelId"] });
  const goal = direction === "marginToPrice" ? "targetMarginPct" : "price";

  function carryPriceOver(next: ProductInputs["direction"]): void {
    const computed = next === "priceToMargin" ? current().outcome?.result : undefined;
    setValue(
      "price",
      fieldText(computed ? toReais(computed.price) : base.price, RULES.price),
      AS_EDIT,
    );
  }

  return (
    <Card title={t.calculator.goal} icon="flag-outline">
      <ChoiceField
        control={control}
        name="direction"
        label={t.calculator.goal}
        options={DIRECTIONS}
        labelOf={(option) => t.directions[option]}
        beforeChange={carryPriceOver}
      />
      <ProductNumber
        key={goal}
        form={form}
        name={goal}
        below={channelId !== "" && <Advice form={form} />}
      />
    </Card>
  );
}
