import { type Breakdown, breakDown, percentOf } from "./breakdown";
import {
  divide,
  type Exact,
  exact,
  isPositive,
  roundNearest,
  roundUp,
  scale,
  subtract,
  sum,
} from "./exact";
import { type BasisPoints, type Cents, HUNDRED_PERCENT, MAX_CENTS, type Permille } from "./units";

const SHELF_ENDINGS: readonly Cents[] = [90, 99, 0];

/** What one sale leaves toward the month's fixed bills, the DAS among them. */
function exactContribution({ sale, price, exactProfit }: Breakdown): Exact {
  return sum([exactProfit, percentOf(price, sale.fixedCostRate), sale.das]);
}

export function contributionOf(result: Breakdown): Cents {
  return roundNearest(exactContribution(result));
}

/** Null when a sale contributes nothing, so that no volume is enough. */
export function breakEvenUnits(result: Breakdown, monthlyBills: Cents): number | null {
  const contribution = exactContribution(result);
  return isPositive(contribution) ? roundUp(divide(exact(monthlyBills), contribution)) : null;
}

/** An amount raised by a rate, or lowered by a negative one. */
export function changedBy(amount: Cents, rate: BasisPoints): Cents {
  return roundNearest(percentOf(amount, HUNDRED_PERCENT + rate));
}

export interface Discount {
  result: Breakdown;
  /** How many more sales earn the same; null when no volume does. */
  extraSales: Permille | null;
}

/** Null when the discount leaves no price. */
export function discounted(full: Breakdown, rate: BasisPoints): Discount | null {
  const price = changedBy(full.price, -rate);
  if (price <= 0) return null;
  const result = breakDown(full.sale, price);
  const after = exactContribution(result);
  const lost = subtract(exactContribution(full), after);
  const extraSales = isPositive(after) ? roundNearest(scale(divide(lost, after), 1000)) : null;
  return { result, extraSales };
}

/** The next prices above this one that end in ,90, ,99 and ,00, lowest first. */
export function shelfPrices({ sale, price }: Breakdown): Breakdown[] {
  return SHELF_ENDINGS.map((ending) => price + 100 - ((price + 100 - ending) % 100))
    .filter((shelf) => shelf <= MAX_CENTS)
    .sort((a, b) => a - b)
    .map((shelf) => breakDown(sale, shelf));
}

export interface LowerPriceAdvice {
  better: Breakdown;
  feeStepsAt: Cents;
}

/** A fee that steps up with the price can make the top of a lower band pay more. */
export function lowerPriceAdvice(current: Breakdown): LowerPriceAdvice | null {
  let advice: LowerPriceAdvice | null = null;
  let bestProfit = current.profit;
  for (const { from } of current.sale.feeBands) {
    if (from <= 1 || from > current.price) continue;
    const better = breakDown(current.sale, from - 1);
    if (better.profit <= bestProfit) continue;
    advice = { better, feeStepsAt: from };
    bestProfit = better.profit;
  }
  return advice;
}
