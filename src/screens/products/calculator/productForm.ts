import type { Editor } from "../../../components/form/useEditor";
import { fieldText } from "../../../i18n/format";
import { COUNT, MONEY, RATE } from "../../../i18n/numberRules";
import { parseNumber } from "../../../i18n/parseNumber";
import { DEFAULT_MARGIN_PCT } from "../../../model/defaults";
import type { CostSheet, ProductInputs, ProductSettings, Settings } from "../../../model/types";
import { fixedCostShare } from "../../../pricing/business";
import { atOwnPrice, suggestedPrice } from "../../../pricing/product";
import type { Outcome } from "../../../pricing/solver";
import { toReais } from "../../../pricing/units";

/** In the order of the screen. */
export const RULES = {
  productCost: MONEY,
  packagingCost: MONEY,
  indirectCost: MONEY,
  targetMarginPct: RATE,
  price: MONEY,
  feePct: RATE,
  feeFixed: MONEY,
  taxPct: RATE,
  meiMonthlyUnits: COUNT,
  otherPct: RATE,
};

export type NumberName = keyof typeof RULES;
const NUMBER_NAMES = Object.keys(RULES) as NumberName[];

export type ProductValues = Record<NumberName, string> &
  Pick<ProductInputs, "direction" | "taxMode" | "meiActivity"> & {
    name: string;
    /** Empty for the product's own fees. */
    channelId: string;
    coversFixedCosts: boolean;
    costSheet: CostSheet | null;
    /** A price that Save keeps instead of the suggestion, for as long as the inputs are `keptFor`. */
    keptPrice: number;
    keptFor: string;
  };

export type ProductOutput = ProductInputs & { name: string };
export type ProductForm = Pick<
  Editor<ProductValues, ProductOutput>,
  "control" | "getValues" | "setValue"
> & {
  /** What the form opened with. */
  base: ProductOutput;
};

export function blankProduct(settings: Settings): ProductOutput {
  return {
    ...settings.lastTaxSetup,
    name: "",
    productCost: 0,
    packagingCost: 0,
    indirectCost: 0,
    feePct: 0,
    feeFixed: 0,
    direction: "marginToPrice",
    targetMarginPct: DEFAULT_MARGIN_PCT,
    price: 0,
    coversFixedCosts: fixedCostShare(settings) !== null || undefined,
  };
}

function hiddenFields({
  direction,
  taxMode,
  channelId,
  costSheet,
}: ProductValues): Partial<Record<NumberName, boolean>> {
  return {
    productCost: costSheet !== null,
    targetMarginPct: direction !== "marginToPrice",
    price: direction !== "priceToMargin",
    feePct: channelId !== "",
    feeFixed: channelId !== "",
    taxPct: taxMode !== "percent",
    meiMonthlyUnits: taxMode !== "mei",
  };
}

/** A hidden field with bad text keeps the value that it opened with. */
function readInputs(
  values: ProductValues,
  base: ProductInputs,
): { inputs: ProductInputs; refused: NumberName[] } {
  const hidden = hiddenFields(values);
  const refused: NumberName[] = [];
  const inputs: ProductInputs = {
    ...base,
    direction: values.direction,
    taxMode: values.taxMode,
    meiActivity: values.meiActivity,
    channelId: values.channelId || undefined,
    costSheet: values.costSheet ?? undefined,
  };
  // An optional field that was absent stays absent until it is given a value.
  if (values.coversFixedCosts || base.coversFixedCosts)
    inputs.coversFixedCosts = values.coversFixedCosts;
  for (const name of NUMBER_NAMES) {
    const { value } = parseNumber(values[name], RULES[name]);
    if (value === undefined && !hidden[name]) refused.push(name);
    if (value !== undefined && value !== (base[name] ?? 0)) inputs[name] = value;
  }
  return { inputs, refused };
}

function signatureOf(values: ProductValues, inputs: ProductInputs): string {
  const hidden = hiddenFields(values);
  const { direction, taxMode, meiActivity, channelId, coversFixedCosts, costSheet } = values;
  const numbers = NUMBER_NAMES.map((name) => hidden[name] || inputs[name]);
  return JSON.stringify([
    numbers,
    direction,
    taxMode === "mei" && meiActivity,
    channelId,
    coversFixedCosts,
    costSheet,
  ]);
}

export function productValues(product: ProductOutput): ProductValues {
  const texts = NUMBER_NAMES.map((name) => [name, fieldText(product[name], RULES[name])]);
  const values: ProductValues = {
    ...(Object.fromEntries(texts) as Record<NumberName, string>),
    name: product.name,
    direction: product.direction,
    taxMode: product.taxMode,
    meiActivity: product.meiActivity,
    channelId: product.channelId ?? "",
    coversFixedCosts: product.coversFixedCosts ?? false,
    costSheet: product.costSheet ?? null,
    keptPrice: product.price,
    keptFor: "",
  };
  return { ...values, keptFor: signatureOf(values, readInputs(values, product).inputs) };
}

export interface Calculation {
  /** Its `price` is the one that Save would store, or 0 if there is none. */
  product: ProductInputs;
  signature: string;
  keptPrice: number;
  refused: NumberName[];
  /** What the calculator shows. Undefined while a field is refused. */
  outcome: Outcome | undefined;
}

export function calculate(
  values: ProductValues,
  base: ProductInputs,
  settings: ProductSettings,
): Calculation {
  const { inputs, refused } = readInputs(values, base);
  const signature = signatureOf(values, inputs);
  const suggests = inputs.direction === "marginToPrice";
  const outcome =
    refused.length > 0 ? undefined : (suggests ? suggestedPrice : atOwnPrice)(inputs, settings);
  const kept = suggests && values.keptFor === signature ? values.keptPrice : 0;
  const price = kept || toReais(outcome?.result?.price ?? 0);
  return {
    product: { ...inputs, price },
    signature,
    keptPrice: values.keptPrice,
    refused,
    outcome,
  };
}
