import { dequal } from "dequal/lite";

import { type Edit, withItem, withoutItem } from "./edit";
import { changeSettings } from "./settings";
import { findById } from "../../model/lookup";
import { timestamp } from "../../model/records";
import type { ProductCalc } from "../../model/types";
import { withValuesInForce } from "../../pricing/product";
import { applyChange } from "../../storage/applyChange";

export type ProductDraft = Omit<ProductCalc, "createdAt" | "updatedAt">;

/** Also remembers the tax set-up, for the next new calculation. */
export function saveProduct(draft: ProductDraft): Edit {
  return (data) => {
    const now = timestamp();
    const previous = findById(data.productCalcs, draft.id);
    const product = withValuesInForce(
      { ...draft, createdAt: previous?.createdAt ?? now, updatedAt: previous?.updatedAt ?? now },
      data.settings,
    );
    if (previous && dequal(previous, applyChange(previous, previous, product))) return data;

    const { taxMode, taxPct, meiActivity, meiMonthlyUnits } = product;
    return changeSettings({ lastTaxSetup: { taxMode, taxPct, meiActivity, meiMonthlyUnits } })({
      ...data,
      productCalcs: withItem(data.productCalcs, { ...product, updatedAt: now }),
    });
  };
}

export function deleteProduct(id: string): Edit {
  return (data) => ({ ...data, productCalcs: withoutItem(data.productCalcs, id) });
}
