import * as fc from "fast-check";

import { breakDown, linesOf } from "../../src/pricing/breakdown";
import { exact } from "../../src/pricing/exact";
import { priceForMargin } from "../../src/pricing/solver";

fc.configureGlobal({ seed: 20270107, numRuns: 2000 });

const upTo = (max, min = 0) => fc.integer({ min, max });
const fraction = (max, min = 0) =>
  fc.tuple(upTo(max, min), upTo(400, 1)).map(([top, bottom]) => exact(top, bottom));
const costs = (...amounts) =>
  amounts.map((cents, index) => ({ kind: ["team", "overhead", "extras"][index], cents }));

const flatSale = fc.record({
  costs: fc
    .tuple(fraction(5e7, 1), fraction(1e6), fraction(1e4))
    .map((amounts) => costs(...amounts)),
  feeBands: fc.tuple(fc.record({ from: fc.constant(0), rate: upTo(2500), fixed: upTo(3000) })),
  taxRate: upTo(1500),
  das: fraction(9000),
  otherRate: upTo(1000),
  fixedCostRate: upTo(1000),
});

test("the lines add up to the price, and only the profit can be negative", () => {
  fc.assert(
    fc.property(flatSale, upTo(999_999_999, 1), (sale, price) => {
      const amounts = linesOf(breakDown(sale, price)).map((line) => line.amount);
      expect(amounts.reduce((total, amount) => total + amount)).toBe(price);
      expect(Math.min(...amounts.slice(0, -1))).toBeGreaterThanOrEqual(0);
    }),
  );
});

test("a price for a margin gives that margin back, but for its rounding", () => {
  fc.assert(
    fc.property(flatSale, upTo(3000), (sale, target) => {
      const { price, profit, health } = priceForMargin(sale, target).result;
      expect(Math.abs(profit - (price * target) / 10_000)).toBeLessThan(2);
      expect(health).not.toBe("risk");
      if (target >= 1000) expect(health).not.toBe("attention");
      if (target >= 2500) expect(health).toBe("optimal");
    }),
  );
});

test("on any band table the solver agrees with a cent-by-cent search", () => {
  const SEARCHED_UP_TO = 60_000;
  const bandTable = fc
    .uniqueArray(fc.record({ from: upTo(20_000, 1), rate: upTo(9000), fixed: upTo(3000) }), {
      minLength: 1,
      maxLength: 7,
      selector: (band) => band.from,
    })
    .map((bands) =>
      bands
        .sort((a, b) => a.from - b.from)
        .map((band, index) => (index ? band : { ...band, from: 0 })),
    );

  fc.assert(
    fc.property(
      bandTable,
      upTo(8000, 1),
      upTo(1500),
      upTo(4000),
      (feeBands, cost, taxRate, target) => {
        // In cents: how far the profit at a price is above the target's.
        const surplus = (price) => {
          const { rate, fixed } = feeBands.findLast((band) => band.from <= price);
          return (price * (10_000 - rate - taxRate - target) - (cost + fixed) * 10_000) / 10_000;
        };
        let lowest = 1;
        while (lowest <= SEARCHED_UP_TO && surplus(lowest) < 0) lowest++;

        const sale = {
          costs: costs(exact(cost)),
          feeBands,
          taxRate,
          das: exact(0),
          otherRate: 0,
          fixedCostRate: 0,
        };
        const solved = priceForMargin(sale, target).result?.price;
        if (lowest <= SEARCHED_UP_TO) expect(solved).toBeLessThanOrEqual(lowest);
        if (solved) expect(surplus(solved)).toBeGreaterThanOrEqual(-0.5);
        const endsItsBand = feeBands.some((band) => band.from === solved + 1);
        if (solved < SEARCHED_UP_TO && !endsItsBand) expect(lowest - solved).toBeLessThanOrEqual(1);
      },
    ),
    { numRuns: 1000 },
  );
});
