import type { Breakdown } from "./breakdown";
import { standingOf, suggestedPrice, withValuesInForce } from "./product";
import { type BasisPoints, toCents, toReais } from "./units";
import { changedBy } from "./whatIf";
import type { ProductCalc, ProductSettings } from "../model/types";

export interface ProductChange {
  before: ProductCalc;
  after: ProductCalc;
  was: Breakdown | undefined;
  now: Breakdown | undefined;
  wasBehind: boolean;
}

export interface BulkPlan {
  changes: ProductChange[];
  /** How many products this kind of change does not apply to. */
  leftOut: number;
}

/** `revise` returns undefined to leave a product out, and the product itself if nothing changes. */
function plan(
  products: readonly ProductCalc[],
  settings: ProductSettings,
  revise: (product: ProductCalc) => ProductCalc | undefined,
): BulkPlan {
  const changes: ProductChange[] = [];
  let leftOut = 0;
  for (const before of products) {
    const revised = revise(before);
    if (!revised) leftOut += 1;
    if (!revised || revised === before) continue;
    const after = withValuesInForce(revised, settings);
    const { current: was, behind } = standingOf(before, settings);
    const now = standingOf(after, settings).current;
    changes.push({ before, after, was, now, wasBehind: behind !== undefined });
  }
  return { changes, leftOut };
}

/** Products with a cost sheet take their cost from their materials, and are left out. */
export function planCostChange(
  products: readonly ProductCalc[],
  settings: ProductSettings,
  rate: BasisPoints,
): BulkPlan {
  return plan(products, settings, (product) => {
    if (product.costSheet) return undefined;
    const productCost = toReais(changedBy(toCents(product.productCost), rate));
    return productCost === product.productCost ? product : { ...product, productCost };
  });
}

/** Products with a typed price, or with no price possible, have no suggestion and are left out. */
export function planSuggestedPrices(
  products: readonly ProductCalc[],
  settings: ProductSettings,
): BulkPlan {
  return plan(products, settings, (product) => {
    if (product.direction === "priceToMargin") return undefined;
    const suggestion = suggestedPrice(product, settings).result;
    if (!suggestion) return undefined;
    const price = toReais(suggestion.price);
    return price === product.price ? product : { ...product, price };
  });
}

export function countBandChanges(changes: readonly ProductChange[]): number {
  return changes.filter(({ was, now }) => was?.health !== now?.health).length;
}
