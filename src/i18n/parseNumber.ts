import type { NumberRule } from "./numberRules";

export type NumberProblem =
  "required" | "notANumber" | "negative" | "tooManyDecimals" | "ambiguous" | "zero" | "outOfRange";

export type ParsedNumber =
  { value: number; problem?: undefined } | { value?: undefined; problem: NumberProblem };

interface Digits {
  whole: string;
  fraction: string;
}

/** Zero-width and direction marks, which come along when text is copied from chats and pages. */
export const INVISIBLE_MARKS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

const UNIT_TEXT: Record<NonNullable<NumberRule["unit"]>, RegExp> = {
  R$: /^(r\$|brl) ?| ?(r\$|brl|reais|real)$/i,
  "%": / ?%$/,
  h: / ?(horas?|hours?|hrs?|hs?)$/i,
  min: / ?(minutos?|minutes?|mins?)$/i,
};

const MINUS = /^[-\u2010-\u2015\u2212] ?/;
const ONE_DOT_GROUP = /^[1-9]\d{0,2}\.\d{3}$/;
const UNGROUPED = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function splitDigits(text: string, rule: NumberRule): Digits | NumberProblem {
  // No rate reaches a thousand, so there the dot is a decimal point.
  if (ONE_DOT_GROUP.test(text) && rule.unit !== "%") {
    return rule.maxDecimals === 3 ? "ambiguous" : { whole: text.replace(".", ""), fraction: "" };
  }
  const ungrouped = UNGROUPED.exec(text);
  if (ungrouped) return { whole: ungrouped[1] ?? "", fraction: ungrouped[2] ?? "" };
  const grouped = GROUPED.exec(text);
  if (grouped) return { whole: (grouped[1] ?? "").replace(/\D/g, ""), fraction: grouped[3] ?? "" };
  return "notANumber";
}

function hasTooManyDecimals(fraction: string, rule: NumberRule): boolean {
  // A spreadsheet shows a count as "10,00", while "1,000" may mean a thousand.
  return rule.maxDecimals === 0 ? !/^0{0,2}$/.test(fraction) : fraction.length > rule.maxDecimals;
}

/** Reads a number as Brazilians type or paste it, or names what is wrong with it. */
export function parseNumber(typed: string, rule: NumberRule): ParsedNumber {
  // Any space may group thousands, but a tab or a line break parts two cells of a spreadsheet.
  const text = typed
    .replace(INVISIBLE_MARKS, "")
    .replace(/[^\S\t\r\n]+/g, " ")
    .trim();
  // A lone separator is the first key of ",5".
  if (/^[.,]?$/.test(text)) return rule.required ? { problem: "required" } : { value: 0 };

  const unsigned = text.replace(MINUS, "").replace(/^\+ ?/, "");
  const bare = rule.unit ? unsigned.replace(UNIT_TEXT[rule.unit], "") : unsigned;
  const digits = splitDigits(bare.replace(MINUS, ""), rule);
  if (MINUS.test(text) || MINUS.test(bare)) return { problem: "negative" };
  if (typeof digits === "string") return { problem: digits };
  if (hasTooManyDecimals(digits.fraction, rule)) return { problem: "tooManyDecimals" };

  const value = Number(`0${digits.whole}.${digits.fraction}0`);
  if (value < rule.min || value > rule.max) return { problem: "outOfRange" };
  return value === 0 && rule.aboveZero ? { problem: "zero" } : { value };
}
