/** A fraction with a positive denominator, which keeps intermediate values free of rounding. */
export interface Exact {
  readonly top: bigint;
  readonly bottom: bigint;
}

export function exact(top: number, bottom = 1): Exact {
  return { top: BigInt(top), bottom: BigInt(bottom) };
}

export const ZERO: Exact = exact(0);

function greatestCommonDivisor(a: bigint, b: bigint): bigint {
  while (b !== 0n) [a, b] = [b, a % b];
  return a;
}

export function add(a: Exact, b: Exact): Exact {
  if (b.top === 0n) return a;
  if (a.bottom === b.bottom) return { top: a.top + b.top, bottom: a.bottom };
  const bottom = (a.bottom / greatestCommonDivisor(a.bottom, b.bottom)) * b.bottom;
  return { top: a.top * (bottom / a.bottom) + b.top * (bottom / b.bottom), bottom };
}

export function subtract(a: Exact, b: Exact): Exact {
  return add(a, { top: -b.top, bottom: b.bottom });
}

export function sum(values: readonly Exact[]): Exact {
  return values.reduce(add, ZERO);
}

/** `value × times ÷ over`, for whole numbers and a positive `over`. */
export function scale(value: Exact, times: number, over = 1): Exact {
  return { top: value.top * BigInt(times), bottom: value.bottom * BigInt(over) };
}

/** The divisor must be positive. */
export function divide(value: Exact, divisor: Exact): Exact {
  return { top: value.top * divisor.bottom, bottom: value.bottom * divisor.top };
}

export const isPositive = (value: Exact): boolean => value.top > 0n;

export function compare(a: Exact, b: Exact): number {
  return Math.sign(Number(a.top * b.bottom - b.top * a.bottom));
}

function roundDown({ top, bottom }: Exact): number {
  return Number(top % bottom < 0n ? top / bottom - 1n : top / bottom);
}

export function roundUp({ top, bottom }: Exact): number {
  return roundDown({ top: top + bottom - 1n, bottom });
}

/** A half goes away from zero. */
export function roundNearest({ top, bottom }: Exact): number {
  return Number((2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom));
}

/**
 * Rounds the parts so that they add up to `total`: each goes down, then the spare units go to the
 * largest remainders, and on a tie to the earlier part.
 */
export function apportion<const Parts extends readonly Exact[]>(
  parts: Parts,
  total: number,
): { [Index in keyof Parts]: number } {
  const shares = parts.map((part, index) => {
    const whole = roundDown(part);
    return { index, whole, remainder: subtract(part, exact(whole)) };
  });
  const spare = shares.reduce((left, share) => left - share.whole, total);
  if (spare > 0) {
    const ranked = [...shares].sort(
      (a, b) => compare(b.remainder, a.remainder) || a.index - b.index,
    );
    for (const share of ranked.slice(0, spare)) share.whole += 1;
  }
  return shares.map((share) => share.whole) as { [Index in keyof Parts]: number };
}
