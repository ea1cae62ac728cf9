/** A number tagged with its unit, so that cents cannot be passed as basis points. */
type Measured<Unit extends string> = number & { readonly unit?: Unit };

export type Cents = Measured<"cents">;
/** Hundredths of a percent: 4,99% is 499. */
export type BasisPoints = Measured<"basisPoints">;
/** Tenths of a percent, the precision of every computed percentage: 20,0% is 200. */
export type Permille = Measured<"permille">;

export const HUNDRED_PERCENT: BasisPoints = 10_000;
export const MAX_CENTS: Cents = 999_999_999;

export const toHundredths = (value: number): number => Math.round(value * 100);
export const toThousandths = (value: number): number => Math.round(value * 1000);

export const toCents: (reais: number) => Cents = toHundredths;
export const toBasisPoints: (percent: number) => BasisPoints = toHundredths;
export const toReais = (cents: Cents): number => cents / 100;
export const toPercent = (rate: BasisPoints): number => rate / 100;
