import { aChannel, aProduct, someSettings } from "../../dev/builders";
import { sampleData } from "../../dev/sampleData";
import { linesOf } from "../../src/pricing/breakdown";
import { fixedCostShare } from "../../src/pricing/business";
import { sheetCost } from "../../src/pricing/costSheet";
import { atOwnPrice, monthlyBills, suggestedPrice } from "../../src/pricing/product";
import { priceForMargin } from "../../src/pricing/solver";
import { breakEvenUnits, contributionOf, discounted, shelfPrices } from "../../src/pricing/whatIf";

const withRent = someSettings({ monthlyFixedCosts: 10_000, monthlySales: 40_000 });

describe("the cost sheet", () => {
  const { materials } = sampleData.settings;
  const brigadeiro = sampleData.productCalcs.find((product) => product.costSheet);
  const sheetOf = (...lines) => ({ lines, yield: 1, minutes: 0, hourlyPay: 0 });

  test("divides materials and labour by the yield", () => {
    expect(sheetCost(brigadeiro.costSheet, materials)).toEqual({
      unit: 126,
      materials: 76,
      labour: 50,
      batch: 3778,
    });
  });

  test("rounds once, not line by line", () => {
    const pinch = { materialId: "chocolate", quantity: 0.1, unit: "g" };
    expect(sheetCost(sheetOf(pinch, pinch, pinch), materials).unit).toBe(1);
  });

  test.each([
    ["l", 250, "ml", 250],
    ["m", 30, "cm", 300],
    ["g", 0.002, "kg", 2000],
    ["kg", 1, "l", undefined],
  ])("10,00 for 1 %s, using %d %s", (packUnit, quantity, unit, cents) => {
    const material = { id: "m", name: "M", packPrice: 10, packSize: 1, unit: packUnit };
    expect(sheetCost(sheetOf({ materialId: "m", quantity, unit }), [material])?.unit).toBe(cents);
  });

  test("gives way to the saved cost when its materials are unknown", () => {
    expect(linesOf(atOwnPrice(brigadeiro, someSettings()).result)[0]).toMatchObject({
      kind: "product",
      amount: 126,
    });
  });
});

test("other % and the fixed-cost share join the divisor, with a line each", () => {
  const product = aProduct({
    productCost: 10,
    otherPct: 10,
    coversFixedCosts: true,
    targetMarginPct: 12,
  });
  const { result } = suggestedPrice(product, withRent);
  expect(result).toMatchObject({ price: 1887, other: 189, fixedCosts: 472, profit: 226 });
});

test("there is no fixed-cost share without sales", () => {
  expect(fixedCostShare(withRent)).toBe(2500);
  expect(fixedCostShare({ ...withRent, monthlySales: 0 })).toBeNull();
});

describe("what if", () => {
  const product = aProduct({
    productCost: 51,
    feePct: 3.15,
    taxPct: 6.61,
    price: 100,
    coversFixedCosts: true,
  });
  const full = atOwnPrice(product, withRent).result;

  test("contribution, break-even and the lowest price", () => {
    expect(full.profit).toBe(1424);
    expect(contributionOf(full)).toBe(3924);
    expect(breakEvenUnits(full, monthlyBills(product, withRent))).toBe(255);
    expect(priceForMargin(full.sale, 0).result).toMatchObject({ price: 7817, profit: 0 });
  });

  test("20% off", () => {
    const { result, extraSales } = discounted(full, 2000);
    expect([result.profit, contributionOf(result), extraSales]).toEqual([119, 2119, 852]);
  });

  test("no volume makes up for a discount that leaves no contribution", () => {
    const { result, extraSales } = discounted(full, 5000);
    expect(extraSales).toBeNull();
    expect(breakEvenUnits(result, 100)).toBeNull();
    expect(discounted(full, 10_000)).toBeNull();
  });

  test("an MEI's DAS is a monthly bill, not a cost of each sale", () => {
    const mei = aProduct({ productCost: 10, price: 20, taxMode: "mei", meiMonthlyUnits: 50 });
    const { result } = atOwnPrice(mei, someSettings());
    expect(contributionOf(result)).toBe(1000);
    expect(breakEvenUnits(result, monthlyBills(mei, someSettings()))).toBe(9);
  });

  test("a discount into a cheaper band can earn more", () => {
    const onShopee = aProduct({ productCost: 41, price: 85, channelId: "shopee" });
    const { result } = atOwnPrice(onShopee, someSettings({ channels: [aChannel("shopee")] }));
    expect(discounted(result, 600)).toMatchObject({
      result: { price: 7990, profit: 1842 },
      extraSales: -126,
    });
  });

  test.each([
    [93.75, [9390, 9399, 9400]],
    [93.9, [9399, 9400, 9490]],
    [100, [10090, 10099, 10100]],
    [9_999_999.95, [999_999_999]],
  ])("the shelf prices after %d", (price, expected) => {
    expect(
      shelfPrices(atOwnPrice({ ...product, price }, withRent).result).map((shelf) => shelf.price),
    ).toEqual(expected);
  });
});
