import * as z from "zod/mini";

import { calculate, type NumberName, type ProductOutput, type ProductValues } from "./productForm";
import { type FormProblem, nameText, refuse } from "../../../components/form/schema";
import type { ProductInputs, ProductSettings } from "../../../model/types";
import type { PricingProblem } from "../../../pricing/solver";

const BLAME: Record<PricingProblem, [NumberName, FormProblem]> = {
  needsCost: ["productCost", "costRequired"],
  needsPrice: ["price", "priceRequired"],
  impossible: ["targetMarginPct", "lowerTheMargin"],
  tooLarge: ["targetMarginPct", "lowerTheMargin"],
};

export function productFormSchema(
  base: ProductInputs,
  settings: ProductSettings,
): z.ZodMiniType<ProductOutput, ProductValues> {
  return z.transform((values: ProductValues, context) => {
    const name = nameText.safeParse(values.name);
    for (const { message } of name.error?.issues ?? [])
      refuse(context, message as FormProblem, ["name"]);

    const { product, refused, outcome } = calculate(values, base, settings);
    // The field itself names the cause.
    for (const field of refused) refuse(context, "required", [field]);
    if (outcome?.problem && product.price === 0) {
      const [field, problem] = BLAME[outcome.problem];
      refuse(context, problem, [field]);
    }
    return { ...product, name: name.data ?? "" };
  });
}
