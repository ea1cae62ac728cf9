import { type Breakdown, percentOf } from "./breakdown";
import { fixedCostShare, monthlyDas } from "./business";
import { sheetCost } from "./costSheet";
import { compare, exact, ZERO } from "./exact";
import { bandAt, type Cost, type CostKind, type FeeBand, type Sale } from "./sale";
import { marginAtPrice, type Outcome, priceForMargin } from "./solver";
import { type Cents, toBasisPoints, toCents, toPercent, toReais } from "./units";
import { findById } from "../model/lookup";
import type { ChannelBand, ProductInputs, ProductSettings } from "../model/types";

const costOf = (kind: CostKind, cents: Cents): Cost => ({ kind, cents: exact(cents) });

export function toFeeBand({ from, feePct, feeFixed }: ChannelBand): FeeBand {
  return { from: toCents(from), rate: toBasisPoints(feePct), fixed: toCents(feeFixed) };
}

/** The product's own cost and fee fields serve where its materials or channel are unknown. */
export function productSale(product: ProductInputs, settings: ProductSettings): Sale {
  const { feePct, feeFixed } = product;
  const sheet = product.costSheet && sheetCost(product.costSheet, settings.materials);
  const channel = findById(settings.channels, product.channelId);
  const isMei = product.taxMode === "mei";
  return {
    costs: [
      ...(sheet
        ? [costOf("materials", sheet.materials), costOf("labour", sheet.labour)]
        : [costOf("product", toCents(product.productCost))]),
      costOf("packaging", toCents(product.packagingCost)),
      costOf("indirect", toCents(product.indirectCost)),
    ],
    feeBands: (channel?.bands ?? [{ from: 0, feePct, feeFixed }]).map(toFeeBand),
    taxRate: isMei ? 0 : toBasisPoints(product.taxPct),
    das: isMei
      ? exact(monthlyDas(settings, product.meiActivity), Math.max(product.meiMonthlyUnits, 1))
      : ZERO,
    otherRate: toBasisPoints(product.otherPct ?? 0),
    fixedCostRate: product.coversFixedCosts ? (fixedCostShare(settings) ?? 0) : 0,
  };
}

export function suggestedPrice(product: ProductInputs, settings: ProductSettings): Outcome {
  return priceForMargin(productSale(product, settings), toBasisPoints(product.targetMarginPct));
}

export function atOwnPrice(product: ProductInputs, settings: ProductSettings): Outcome {
  return marginAtPrice(productSale(product, settings), toCents(product.price));
}

export interface Standing {
  /** The saved price with today's costs. */
  current: Breakdown | undefined;
  /** Today's suggestion, where the saved price is behind it. */
  behind: Cents | undefined;
}

export function standingOf(product: ProductInputs, settings: ProductSettings): Standing {
  const current = atOwnPrice(product, settings).result;
  if (product.direction === "priceToMargin") return { current, behind: undefined };
  if (!current) return { current: suggestedPrice(product, settings).result, behind: undefined };

  const target = toBasisPoints(product.targetMarginPct);
  // A target has one more decimal than the margin shown, so the exact profit must miss it too.
  const missesTarget =
    current.margin * 10 < target &&
    compare(current.exactProfit, percentOf(current.price, target)) < 0;
  const suggestion = missesTarget ? priceForMargin(current.sale, target).result?.price : undefined;
  return { current, behind: suggestion === current.price ? undefined : suggestion };
}

/** Copies the cost and fees in force into the product's own fields. */
export function withValuesInForce<Product extends ProductInputs>(
  product: Product,
  settings: ProductSettings,
): Product {
  const sheet = product.costSheet && sheetCost(product.costSheet, settings.materials);
  const band = bandAt(productSale(product, settings), toCents(product.price));
  return {
    ...product,
    productCost: sheet ? toReais(sheet.unit) : product.productCost,
    feePct: toPercent(band.rate),
    feeFixed: toReais(band.fixed),
  };
}

/** What a month of selling this product alone must pay before there is any profit. */
export function monthlyBills(product: ProductInputs, settings: ProductSettings): Cents {
  const das = product.taxMode === "mei" ? monthlyDas(settings, product.meiActivity) : 0;
  return toCents(settings.monthlyFixedCosts) + das;
}
