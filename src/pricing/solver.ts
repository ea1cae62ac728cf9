import { type Breakdown, breakDown } from "./breakdown";
import { exact, isPositive, roundNearest, scale, sum } from "./exact";
import { HEALTH_FLOOR, healthOf } from "./health";
import { type FeeBand, type Sale, totalCost } from "./sale";
import { type BasisPoints, type Cents, HUNDRED_PERCENT, MAX_CENTS } from "./units";

export type PricingProblem = "needsCost" | "needsPrice" | "impossible" | "tooLarge";

export type Outcome =
  { result: Breakdown; problem?: undefined } | { result?: undefined; problem: PricingProblem };

/** The lowest price that earns the target margin. */
export function priceForMargin(sale: Sale, target: BasisPoints): Outcome {
  const divisorOf = (band: FeeBand): BasisPoints =>
    HUNDRED_PERCENT - band.rate - sale.taxRate - sale.otherRate - sale.fixedCostRate - target;
  if (sale.feeBands.every((band) => divisorOf(band) <= 0)) return { problem: "impossible" };

  const cost = totalCost(sale);
  if (!isPositive(cost)) return { problem: "needsCost" };

  const targetFloor = HEALTH_FLOOR[healthOf(Math.floor(target / 10))];
  for (const [index, band] of sale.feeBands.entries()) {
    const divisor = divisorOf(band);
    if (divisor <= 0) continue;
    const solved = scale(sum([cost, exact(band.fixed), sale.das]), HUNDRED_PERCENT, divisor);
    const nextBandFrom = sale.feeBands[index + 1]?.from ?? Infinity;
    // Rounding can leave a cheap price in a lower health band than its target's.
    for (let price = Math.max(roundNearest(solved), band.from, 1); price < nextBandFrom; price++) {
      if (price > MAX_CENTS) return { problem: "tooLarge" };
      const result = breakDown(sale, price);
      if (result.margin >= targetFloor) return { result };
    }
  }
  return { problem: "impossible" };
}

export function marginAtPrice(sale: Sale, price: Cents): Outcome {
  return price > 0 ? { result: breakDown(sale, price) } : { problem: "needsPrice" };
}
