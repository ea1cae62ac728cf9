import {
  add,
  apportion,
  divide,
  type Exact,
  exact,
  isPositive,
  roundNearest,
  scale,
  subtract,
  sum,
} from "./exact";
import { type Health, healthOf } from "./health";
import { bandAt, type CostKind, type Sale, totalCost } from "./sale";
import { type BasisPoints, type Cents, HUNDRED_PERCENT, type Permille } from "./units";

export interface Breakdown {
  sale: Sale;
  price: Cents;
  cost: Cents;
  fees: Cents;
  taxes: Cents;
  other: Cents;
  fixedCosts: Cents;
  profit: Cents;
  exactProfit: Exact;
  margin: Permille;
  health: Health;
}

export type LineKind = CostKind | "fees" | "taxes" | "das" | "other" | "fixedCosts" | "profit";

export interface Line {
  kind: LineKind;
  amount: Cents;
  share: Permille;
}

function shareOf(amount: Exact, price: Cents): Permille {
  return roundNearest(scale(amount, 1000, price));
}

export function percentOf(amount: Cents, rate: BasisPoints): Exact {
  return scale(exact(amount), rate, HUNDRED_PERCENT);
}

function chargesAt(sale: Sale, price: Cents): readonly [Exact, Exact, Exact, Exact] {
  const band = bandAt(sale, price);
  return [
    add(percentOf(price, band.rate), exact(band.fixed)),
    add(percentOf(price, sale.taxRate), sale.das),
    percentOf(price, sale.otherRate),
    percentOf(price, sale.fixedCostRate),
  ];
}

/** Where a positive price goes, in whole cents that add up to it. */
export function breakDown(sale: Sale, price: Cents): Breakdown {
  const exactCost = totalCost(sale);
  const charges = chargesAt(sale, price);
  const exactProfit = subtract(exact(price), sum([exactCost, ...charges]));
  const cost = roundNearest(exactCost);
  const [fees, taxes, other, fixedCosts, profit] = apportion(
    [...charges, exactProfit],
    price - cost,
  );
  // A loss never reads as 0,0%.
  const margin = Math.min(shareOf(exactProfit, price), profit < 0 ? -1 : Infinity);
  const health = healthOf(margin);
  return { sale, price, cost, fees, taxes, other, fixedCosts, profit, exactProfit, margin, health };
}

/** Price over cost, in hundredths; null without a cost. */
export function markupOf({ sale, price }: Breakdown): number | null {
  const cost = totalCost(sale);
  return isPositive(cost) ? roundNearest(divide(exact(price * 100), cost)) : null;
}

/** What is left of each R$ 100 sold. */
export function profitPerHundred({ margin }: Breakdown): Cents {
  return margin * 10;
}

/** The components that apply to this sale, profit last. */
export function linesOf(result: Breakdown): Line[] {
  const { sale, price } = result;
  const [fees, taxes, other, fixedCosts] = chargesAt(sale, price);
  const costs = apportion(
    sale.costs.map((cost) => cost.cents),
    result.cost,
  );
  const line = (kind: LineKind, cents: Exact, amount: Cents): Line[] =>
    isPositive(cents) ? [{ kind, amount, share: shareOf(cents, price) }] : [];
  return [
    ...sale.costs.flatMap((cost, index) => line(cost.kind, cost.cents, costs[index] ?? 0)),
    ...line("fees", fees, result.fees),
    ...line(isPositive(sale.das) ? "das" : "taxes", taxes, result.taxes),
    ...line("other", other, result.other),
    ...line("fixedCosts", fixedCosts, result.fixedCosts),
    { kind: "profit", amount: result.profit, share: result.margin },
  ];
}
