import type { Control } from "react-hook-form";
import * as z from "zod/mini";

import { numberText, refuse } from "../../../components/form/schema";
import { fieldText } from "../../../i18n/format";
import { MINUTES, MONEY, QUANTITY } from "../../../i18n/numberRules";
import type { CostSheet } from "../../../model/types";
import { MEASURE_UNITS } from "../../../pricing/measures";

export const lineSchema = z.object({
  materialId: z.string(),
  quantity: numberText(QUANTITY),
  unit: z.enum(MEASURE_UNITS),
});

export const sheetSchema = z.object({
  lines: z.array(lineSchema),
  yield: numberText(QUANTITY),
  minutes: numberText(MINUTES),
  hourlyPay: numberText(MONEY),
});

/** Time with no pay would count as free, which is the mistake that the sheet is there to prevent. */
export const finishedSheetSchema = sheetSchema.check((context) => {
  const { minutes, hourlyPay } = context.value;
  if (minutes > 0 && hourlyPay === 0) refuse(context, "payRequired", ["hourlyPay"]);
});

export type SheetValues = z.input<typeof sheetSchema>;
export type SheetControl = Control<SheetValues, unknown, CostSheet>;

export function sheetValues(sheet: CostSheet): SheetValues {
  return {
    lines: sheet.lines.map(({ materialId, quantity, unit }) => ({
      materialId,
      quantity: fieldText(quantity, QUANTITY),
      unit,
    })),
    yield: fieldText(sheet.yield, QUANTITY),
    minutes: fieldText(sheet.minutes, MINUTES),
    hourlyPay: fieldText(sheet.hourlyPay, MONEY),
  };
}
