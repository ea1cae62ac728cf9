import { aChannel, aProduct, priced, someSettings } from "../../dev/builders";
import { linesOf, markupOf } from "../../src/pricing/breakdown";
import { countBandChanges, planCostChange, planSuggestedPrices } from "../../src/pricing/bulk";
import { compareChannels } from "../../src/pricing/channelComparison";
import { atOwnPrice, standingOf, suggestedPrice } from "../../src/pricing/product";
import { lowerPriceAdvice } from "../../src/pricing/whatIf";

const withDas = (monthlyDas) => someSettings({ meiTable: [{ activity: "commerce", monthlyDas }] });
const USUAL = { feePct: 10, taxPct: 6 };
const CHECK_2 = { productCost: 50, packagingCost: 5, indirectCost: 5, ...USUAL };
const MEI = { feePct: 10, taxMode: "mei", meiMonthlyUnits: 10 };

const outcomeOf = (fields, settings = withDas(80)) =>
  (fields.price ? atOwnPrice : suggestedPrice)(aProduct(fields), settings);

describe("arithmetic", () => {
  // prettier-ignore
  test.each([
    [CHECK_2, 9375, 938, 562, 1875, 200, "healthy"],
    [{ productCost: 10, ...USUAL }, 1563, 156, 94, 313, 200, "healthy"],
    [{ productCost: 8, ...USUAL, targetMarginPct: 10 }, 1081, 108, 65, 108, 100, "healthy"],
    [{ productCost: 1, ...USUAL, targetMarginPct: 10 }, 136, 14, 8, 14, 105, "healthy"],
    [{ productCost: 1000, feePct: 4.99, taxPct: 6 }, 144907, 7231, 8694, 28982, 200, "healthy"],
    [{ productCost: 84.01, ...USUAL, price: 100 }, 10000, 1000, 600, -1, -1, "risk"],
    [{ productCost: 5, ...MEI }, 1857, 186, 800, 371, 200, "healthy"],
    [{ taxPct: 6, price: 50 }, 5000, 0, 300, 4700, 940, "optimal"],
    [{ ...CHECK_2, price: 70 }, 7000, 700, 420, -120, -17, "risk"],
    [{ productCost: 84, ...USUAL, price: 100 }, 10000, 1000, 600, 0, 0, "attention"],
  ])("%j", (fields, price, fees, taxes, profit, margin, health) => {
    expect(outcomeOf(fields).result).toMatchObject({ price, fees, taxes, profit, margin, health });
  });

  test.each([
    [{ feePct: 60, taxPct: 30, targetMarginPct: 10 }, "impossible"],
    [{ productCost: 10, feePct: 40, taxPct: 10, targetMarginPct: 50 }, "impossible"],
    [{ ...MEI, feeFixed: 4 }, "needsCost"],
    [{ productCost: 9_000_000 }, "tooLarge"],
  ])("%j has no price: %s", (fields, problem) => {
    expect(outcomeOf(fields)).toEqual({ problem });
  });

  test("markup is price over cost, and there is none without a cost", () => {
    expect(markupOf(outcomeOf(CHECK_2).result)).toBe(156);
    expect(markupOf(outcomeOf({ price: 50 }).result)).toBeNull();
  });

  test("the lines carry their shares, profit last", () => {
    expect(linesOf(outcomeOf(CHECK_2).result).map(Object.values)).toEqual([
      ["product", 5000, 533],
      ["packaging", 500, 53],
      ["indirect", 500, 53],
      ["fees", 938, 100],
      ["taxes", 562, 60],
      ["profit", 1875, 200],
    ]);
  });
});

describe("the saved price", () => {
  const product = priced(aProduct({ productCost: 10, ...MEI, targetMarginPct: 10 }), withDas(80));

  test("stays when the DAS rises, and is then behind", () => {
    expect(standingOf(product, withDas(80)).behind).toBeUndefined();
    expect(standingOf(product, withDas(90))).toMatchObject({
      current: { price: 2250, margin: 56, health: "attention" },
      behind: 2375,
    });
  });

  test("is not behind above its target, or when it was typed", () => {
    expect(standingOf(product, withDas(70)).behind).toBeUndefined();
    expect(
      standingOf({ ...product, direction: "priceToMargin" }, withDas(90)).behind,
    ).toBeUndefined();
    const justAbove = aProduct({ productCost: 799.56, targetMarginPct: 20.04, price: 1000 });
    expect(standingOf(justAbove, withDas(80)).behind).toBeUndefined();
  });
});

describe("sales channels", () => {
  const band = (from, feePct, feeFixed = 0) => ({ from, feePct, feeFixed });
  const settings = someSettings({
    channels: [
      aChannel("shopee"),
      aChannel("pix"),
      { ...aChannel("tiktokShop"), archived: true },
      { ...aChannel("mercadoLivreClassic"), archived: true },
      { id: "falling", name: "Falling", archived: true, bands: [band(0, 12, 6.75), band(79, 12)] },
      {
        id: "blocked",
        name: "Blocked",
        archived: true,
        bands: [band(0, 90), band(50, 10), band(60, 90)],
      },
    ],
  });
  const on = (channelId, fields) =>
    outcomeOf({ channelId, productCost: 41, ...fields }, settings).result;

  test.each([
    ["shopee", { targetMarginPct: 25 }, { price: 9344, margin: 250 }],
    ["shopee", { price: 82.73 }, { margin: 171 }],
    ["shopee", { productCost: 20, taxPct: 6 }, { price: 4537 }],
    ["falling", { productCost: 50 }, { price: 7900, margin: 247 }],
    ["tiktokShop", { price: 2000 }, { fees: 17600 }],
    ["mercadoLivreClassic", { price: 10 }, { fees: 620 }],
    ["mercadoLivreClassic", { price: 79 }, { fees: 2333 }],
    ["blocked", { productCost: 10 }, { price: 5000 }],
    ["unknown", { feePct: 20, feeFixed: 4.5, targetMarginPct: 25 }, { price: 8273 }],
  ])("%s with %j", (channelId, fields, expected) => {
    expect(on(channelId, fields)).toMatchObject(expected);
  });

  test("there is no price when it would fall in a band that reaches 100%", () => {
    expect(outcomeOf({ channelId: "blocked", productCost: 100 }, settings).problem).toBe(
      "impossible",
    );
  });

  test("a lower price is advised only when it leaves more", () => {
    expect(on("shopee", { price: 85 }).profit).toBe(1610);
    expect(lowerPriceAdvice(on("shopee", { price: 85 }))).toMatchObject({
      better: { price: 7999, profit: 1849 },
      feeStepsAt: 8000,
    });
    expect(on("shopee", { price: 87.79 }).profit).toBe(1850);
    expect(lowerPriceAdvice(on("shopee", { price: 87.79 }))).toBeNull();
  });

  test("the comparison puts the best first and leaves archived channels out", () => {
    const product = aProduct({
      productCost: 41,
      price: 85,
      targetMarginPct: 25,
      channelId: "shopee",
    });
    const rows = compareChannels(product, settings).map((offer) => [
      offer.channel.id,
      offer.atThisPrice.profit,
      offer.forTarget.result.price,
    ]);
    expect(rows).toEqual([
      ["pix", 4400, 5467],
      ["shopee", 1610, 9344],
    ]);
  });

  test("a save writes the band in force into the product's own fields", () => {
    const product = aProduct({ productCost: 41, targetMarginPct: 25, channelId: "shopee" });
    expect(priced(product, settings)).toMatchObject({ price: 93.44, feePct: 14, feeFixed: 16 });
  });
});

describe("bulk changes", () => {
  const settings = someSettings();
  const product = priced(
    aProduct({
      productCost: 30,
      packagingCost: 3,
      feePct: 20,
      feeFixed: 4,
      taxPct: 4,
      targetMarginPct: 15,
    }),
  );

  test("8% more cost leaves the price behind, until the suggestion is accepted", () => {
    const [raised] = planCostChange([product], settings, 800).changes;
    expect(standingOf(raised.after, settings)).toMatchObject({
      current: { price: 6066, margin: 110 },
      behind: 6459,
    });
    const [accepted] = planSuggestedPrices([raised.after], settings).changes;
    expect(accepted).toMatchObject({
      after: { price: 64.59 },
      now: { margin: 150 },
      wasBehind: true,
    });
  });

  test("products that change band are counted", () => {
    expect(countBandChanges(planCostChange([product], settings, 800).changes)).toBe(0);
    expect(countBandChanges(planCostChange([product], settings, -5000).changes)).toBe(1);
  });

  test("cost sheets and typed prices are left out", () => {
    const costSheet = { lines: [], yield: 1, minutes: 30, hourlyPay: 20 };
    expect(planCostChange([{ ...product, costSheet }], settings, 800)).toEqual({
      changes: [],
      leftOut: 1,
    });
    expect(
      planSuggestedPrices([product, { ...product, direction: "priceToMargin" }], settings),
    ).toEqual({ changes: [], leftOut: 1 });
  });
});
