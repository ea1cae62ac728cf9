import * as z from "zod/mini";

import { DIRECTIONS, LANGUAGE_CHOICES, TAX_MODES, THEME_CHOICES } from "./choices";
import {
  MAX_AMOUNT,
  MAX_DURATION,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MIN_QUANTITY,
  MONTHLY_HOURS,
} from "./limits";
import { MEI_ACTIVITIES } from "../pricing/brazil/mei";
import { MEASURE_UNITS } from "../pricing/measures";

const between = (min: number, max: number): z.ZodMiniNumber<number> =>
  z.number().check(z.gte(min), z.lte(max));

const id = z.string().check(z.minLength(1));
const name = z.string().check(z.minLength(1), z.maxLength(MAX_NAME_LENGTH));
const isoDate = z.string();
const amount = between(0, MAX_AMOUNT);
const percent = between(0, 100);
const duration = between(0, MAX_DURATION);
const divisor = between(MIN_QUANTITY, MAX_QUANTITY);
const flag = z.optional(z.boolean());
const taxMode = z.enum(TAX_MODES);
const meiActivity = z.enum(MEI_ACTIVITIES);
const unit = z.enum(MEASURE_UNITS);

const taxSetup = {
  taxMode,
  taxPct: percent,
  meiActivity,
  meiMonthlyUnits: z.int().check(z.gte(0), z.lte(MAX_QUANTITY)),
};

export const productSchema = z.object({
  id,
  name,
  productCost: amount,
  packagingCost: amount,
  indirectCost: amount,
  feePct: percent,
  feeFixed: amount,
  ...taxSetup,
  direction: z.enum(DIRECTIONS),
  targetMarginPct: percent,
  price: amount,
  createdAt: isoDate,
  updatedAt: isoDate,
  channelId: z.optional(id),
  otherPct: z.optional(percent),
  coversFixedCosts: flag,
  costSheet: z.optional(
    z.object({
      lines: z.array(z.object({ materialId: id, quantity: between(0, MAX_QUANTITY), unit })),
      yield: divisor,
      minutes: duration,
      hourlyPay: amount,
    }),
  ),
});

export const collaboratorSchema = z.object({
  id,
  name: z.string(),
  role: z.string(),
  salary: amount,
  benefits: amount,
  chargesPct: percent,
  hoursPerMonth: between(MONTHLY_HOURS.min, MONTHLY_HOURS.max),
  active: z.boolean(),
  order: z.int(),
});

export const projectSchema = z.object({
  id,
  name: z.string(),
  hours: z.array(z.object({ collaboratorId: id, hours: duration })),
  extraCosts: amount,
  createdAt: isoDate,
  agreedPrice: z.optional(amount),
});

/** The index of the first band that breaks "start at 0 and rise", or -1. */
export function firstBandOutOfOrder(bands: readonly { from: number }[]): number {
  return bands.findIndex(({ from }, index) => {
    const previous = bands[index - 1];
    return previous ? from <= previous.from : from !== 0;
  });
}

export const channelSchema = z.object({
  id,
  name,
  bands: z.array(z.object({ from: amount, feePct: percent, feeFixed: amount })).check(
    z.minLength(1),
    z.refine((bands) => firstBandOutOfOrder(bands) < 0),
  ),
  asOf: z.optional(z.string()),
  commissionPct: z.optional(percent),
  archived: flag,
});

export const materialSchema = z.object({
  id,
  name,
  packPrice: amount,
  packSize: divisor,
  unit,
  archived: flag,
});

const meiRowSchema = z.object({ activity: id, monthlyDas: amount });

export const settingsSchema = z.object({
  schemaVersion: z.int().check(z.gte(1)),
  serviceOverhead: amount,
  serviceMarginPct: percent,
  serviceTaxPct: percent,
  serviceTaxMode: taxMode,
  serviceMeiActivity: meiActivity,
  meiTable: z.array(meiRowSchema),
  language: z.enum(LANGUAGE_CHOICES),
  theme: z.enum(THEME_CHOICES),
  monthlyFixedCosts: amount,
  monthlySales: amount,
  channels: z.array(channelSchema),
  materials: z.array(materialSchema),
  lastTaxSetup: z.object(taxSetup),
  lastHourlyPay: amount,
});

/** The schema of one item, for each list that is checked item by item. */
export const ITEM_SCHEMAS = {
  productCalcs: productSchema,
  collaborators: collaboratorSchema,
  projects: projectSchema,
  channels: channelSchema,
  materials: materialSchema,
  meiTable: meiRowSchema,
} as const;
