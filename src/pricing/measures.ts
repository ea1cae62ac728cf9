export const MEASURE_UNITS = ["g", "kg", "ml", "l", "cm", "m", "un"] as const;
export type MeasureUnit = (typeof MEASURE_UNITS)[number];

/** Each unit as a multiple of the smallest of its kind. */
export const MEASURES: Record<MeasureUnit, { base: MeasureUnit; size: number }> = {
  g: { base: "g", size: 1 },
  kg: { base: "g", size: 1000 },
  ml: { base: "ml", size: 1 },
  l: { base: "ml", size: 1000 },
  cm: { base: "cm", size: 1 },
  m: { base: "cm", size: 100 },
  un: { base: "un", size: 1 },
};

export function convertsTo(unit: MeasureUnit, other: MeasureUnit): boolean {
  return MEASURES[unit].base === MEASURES[other].base;
}

export function unitsLike(unit: MeasureUnit): MeasureUnit[] {
  return MEASURE_UNITS.filter((other) => convertsTo(unit, other));
}
