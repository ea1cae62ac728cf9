import { add, apportion, type Exact, exact, roundNearest, scale, ZERO } from "./exact";
import { convertsTo, MEASURES } from "./measures";
import { type Cents, toCents, toHundredths, toThousandths } from "./units";
import { findById } from "../model/lookup";
import type { CostSheet, CostSheetLine, Material } from "../model/types";

export interface SheetCost {
  /** The unit cost, and its two parts. */
  unit: Cents;
  materials: Cents;
  labour: Cents;
  batch: Cents;
}

function exactLineCost(line: CostSheetLine, materials: readonly Material[]): Exact | null {
  const material = findById(materials, line.materialId);
  if (!material || !convertsTo(line.unit, material.unit)) return null;
  return scale(
    exact(toCents(material.packPrice)),
    toThousandths(line.quantity) * MEASURES[line.unit].size,
    toThousandths(material.packSize) * MEASURES[material.unit].size,
  );
}

export function lineCost(line: CostSheetLine, materials: readonly Material[]): Cents | null {
  const cost = exactLineCost(line, materials);
  return cost && roundNearest(cost);
}

/** Null when a material is unknown or is measured in another kind of unit. */
export function sheetCost(sheet: CostSheet, known: readonly Material[]): SheetCost | null {
  let batchMaterials = ZERO;
  for (const line of sheet.lines) {
    const cost = exactLineCost(line, known);
    if (!cost) return null;
    batchMaterials = add(batchMaterials, cost);
  }
  const batchLabour = scale(exact(toCents(sheet.hourlyPay)), toHundredths(sheet.minutes), 60 * 100);
  const batch = add(batchMaterials, batchLabour);
  const perUnit = (cents: Exact): Exact => scale(cents, 1000, toThousandths(sheet.yield));
  const unit = roundNearest(perUnit(batch));
  const [materials, labour] = apportion([perUnit(batchMaterials), perUnit(batchLabour)], unit);
  return { unit, materials, labour, batch: roundNearest(batch) };
}
