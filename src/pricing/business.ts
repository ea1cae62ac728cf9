import type { ProductSettings } from "../model/types";
import { MEI_DAS, type MeiActivity } from "./brazil/mei";
import { exact, roundNearest } from "./exact";
import { type BasisPoints, type Cents, HUNDRED_PERCENT, toCents } from "./units";

export function monthlyDas(settings: ProductSettings, activity: MeiActivity): Cents {
  const row = settings.meiTable.find((entry) => entry.activity === activity);
  return toCents(row?.monthlyDas ?? MEI_DAS.amounts[activity]);
}

/** Sebrae's share: fixed costs over sales. Null until both are set. */
export function fixedCostShare({
  monthlyFixedCosts,
  monthlySales,
}: ProductSettings): BasisPoints | null {
  const sales = toCents(monthlySales);
  if (monthlyFixedCosts === 0 || sales === 0) return null;
  return roundNearest(exact(toCents(monthlyFixedCosts) * HUNDRED_PERCENT, sales));
}
