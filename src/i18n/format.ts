import type { NumberRule } from "./numberRules";
import type { FeeBand } from "../pricing/sale";
import { type BasisPoints, type Cents, type Permille, toThousandths } from "../pricing/units";

export const NO_VALUE = "—";

// Intl only groups whole numbers here: its rounding and its sign differ between platforms.
const wholeNumbers = new Intl.NumberFormat("pt-BR");

const signOf = (value: number): string => (value < 0 ? "−" : "");

/** Writes an integer that counts tenths, hundredths or thousandths, without its sign. */
function digitsOf(scaled: number, decimals: number, shownDecimals = decimals): string {
  const size = Math.abs(scaled);
  const one = 10 ** decimals;
  const fraction = String(size % one)
    .padStart(decimals, "0")
    .replace(/0+$/, "")
    .padEnd(shownDecimals, "0");
  const whole = Math.floor(size / one);
  // On Android each call to Intl crosses into Java.
  return (whole < 1000 ? String(whole) : wholeNumbers.format(whole)) + (fraction && `,${fraction}`);
}

export const formatAmount = (cents: Cents): string => signOf(cents) + digitsOf(cents, 2);

export const formatMoney = (cents: Cents): string =>
  `${signOf(cents)}R$\u00A0${digitsOf(cents, 2)}`;

export const formatHourly = (cents: Cents): string => `${formatMoney(cents)}/h`;

/** A computed percentage, with one decimal. */
export const formatShare = (share: Permille): string => `${signOf(share)}${digitsOf(share, 1)}%`;

/** A rate that someone set, with its second decimal where it has one. */
export const formatRate = (rate: BasisPoints): string => `${digitsOf(rate, 2, 1)}%`;

export function formatFee({ rate, fixed }: FeeBand): string {
  return fixed > 0 ? `${formatRate(rate)} + ${formatMoney(fixed)}` : formatRate(rate);
}

export const formatQuantity = (value: number): string => digitsOf(toThousandths(value), 3, 0);

export const formatHours = (hours: number): string => `${formatQuantity(hours)}\u00A0h`;

export function formatMarkup(hundredths: number | null): string {
  return hundredths === null ? NO_VALUE : `${digitsOf(hundredths, 2)}×`;
}

/** "2026-10" as "10/2026". */
export const formatMonth = (month: string): string => month.split("-").reverse().join("/");

export const formatDate = (iso: string): string => new Date(iso).toLocaleDateString("pt-BR");

/** Without thousands dots, so that editing the text later cannot change its meaning. */
export function tidyNumber(value: number, rule: NumberRule): string {
  const scaled = Math.round(value * 10 ** rule.maxDecimals);
  return digitsOf(scaled, rule.maxDecimals, rule.shownDecimals).replace(/\./g, "");
}

/** The text that a field opens with: empty wherever that means the same as its zero. */
export function fieldText(value: number | undefined, rule: NumberRule): string {
  const zeroIsEmpty = !rule.required || rule.aboveZero;
  return value === undefined || (value === 0 && zeroIsEmpty) ? "" : tidyNumber(value, rule);
}
