import { type Exact, sum } from "./exact";
import type { BasisPoints, Cents } from "./units";

export type CostKind =
  "product" | "materials" | "labour" | "packaging" | "indirect" | "team" | "overhead" | "extras";

export interface Cost {
  kind: CostKind;
  cents: Exact;
}

export interface FeeBand {
  from: Cents;
  rate: BasisPoints;
  fixed: Cents;
}

/** All that one sale must pay for, whether of a product, an hour or a project. */
export interface Sale {
  costs: readonly Cost[];
  /** Starts at 0 and rises. */
  feeBands: readonly FeeBand[];
  taxRate: BasisPoints;
  /** This sale's part of an MEI's monthly DAS, in cents. */
  das: Exact;
  otherRate: BasisPoints;
  fixedCostRate: BasisPoints;
}

export const NO_FEE: FeeBand = { from: 0, rate: 0, fixed: 0 };

export function totalCost(sale: Sale): Exact {
  return sum(sale.costs.map((cost) => cost.cents));
}

/** The band's highest price, or undefined for the last band. */
export function topOfBand(sale: Sale, band: FeeBand): Cents | undefined {
  const next = sale.feeBands.find((other) => other.from > band.from);
  return next && next.from - 1;
}

export function bandAt(sale: Sale, price: Cents): FeeBand {
  return sale.feeBands.reduce((found, band) => (band.from <= price ? band : found), NO_FEE);
}
