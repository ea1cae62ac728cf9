import { exact, roundNearest } from "../exact";
import { type BasisPoints, type Cents, HUNDRED_PERCENT, toBasisPoints, toCents } from "../units";

export const SIMPLES_ANNEXES = ["I", "II", "III", "IV", "V"] as const;
export type SimplesAnnex = (typeof SIMPLES_ANNEXES)[number];

export const SIMPLES_YEARS = "2026–2027";

type Bracket = { upTo: number } & Record<SimplesAnnex, [nominalPct: number, deduction: number]>;

// prettier-ignore
const BRACKETS: readonly Bracket[] = [
  { upTo:   180_000, I: [ 4,        0], II: [ 4.5,      0], III: [ 6,         0], IV: [ 4.5,       0], V: [15.5,      0] },
  { upTo:   360_000, I: [ 7.3,  5_940], II: [ 7.8,  5_940], III: [11.2,   9_360], IV: [ 9,     8_100], V: [18,    4_500] },
  { upTo:   720_000, I: [ 9.5, 13_860], II: [10,   13_860], III: [13.5,  17_640], IV: [10.2,  12_420], V: [19.5,  9_900] },
  { upTo: 1_800_000, I: [10.7, 22_500], II: [11.2, 22_500], III: [16,    35_640], IV: [14,    39_780], V: [20.5, 17_100] },
  { upTo: 3_600_000, I: [14.3, 87_300], II: [14.7, 85_500], III: [21,   125_640], IV: [22,   183_780], V: [23,   62_100] },
];

export const SIMPLES_CEILING: Cents = toCents(Math.max(...BRACKETS.map(({ upTo }) => upTo)));

/** The effective rate on twelve months' revenue; null above the brackets. */
export function simplesRate(annex: SimplesAnnex, revenue: Cents): BasisPoints | null {
  const bracket = BRACKETS.find(({ upTo }) => revenue <= toCents(upTo));
  if (!bracket) return null;
  const [nominalPct, deduction] = bracket[annex];
  const nominal = toBasisPoints(nominalPct);
  if (revenue === 0) return nominal;
  return roundNearest(exact(revenue * nominal - toCents(deduction) * HUNDRED_PERCENT, revenue));
}
