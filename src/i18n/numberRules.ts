import { MAX_AMOUNT, MAX_DURATION, MAX_QUANTITY, MONTHLY_HOURS } from "../model/limits";

/** What a numeric field accepts, and how it is tidied. */
export interface NumberRule {
  unit?: "R$" | "%" | "h" | "min";
  maxDecimals: 0 | 2 | 3;
  /** Decimals kept when the text is tidied, even if they are zeros. */
  shownDecimals: number;
  min: number;
  max: number;
  /** An empty field is refused instead of meaning 0. */
  required?: boolean;
  /** A typed 0 is refused. */
  aboveZero?: boolean;
}

export const MONEY: NumberRule = {
  unit: "R$",
  maxDecimals: 2,
  shownDecimals: 2,
  min: 0,
  max: MAX_AMOUNT,
};
export const RATE: NumberRule = { unit: "%", maxDecimals: 2, shownDecimals: 1, min: 0, max: 100 };
export const HOURS: NumberRule = {
  unit: "h",
  maxDecimals: 2,
  shownDecimals: 0,
  min: 0,
  max: MAX_DURATION,
};
export const QUANTITY: NumberRule = {
  maxDecimals: 3,
  shownDecimals: 0,
  min: 0,
  max: MAX_QUANTITY,
  required: true,
  aboveZero: true,
};

export const REQUIRED_MONEY: NumberRule = { ...MONEY, required: true };
export const NONZERO_MONEY: NumberRule = { ...MONEY, aboveZero: true };
export const REQUIRED_RATE: NumberRule = { ...RATE, required: true };
export const MINUTES: NumberRule = { ...HOURS, unit: "min" };
export const HOURS_PER_MONTH: NumberRule = { ...HOURS, ...MONTHLY_HOURS, required: true };
export const COUNT: NumberRule = { ...QUANTITY, maxDecimals: 0 };
