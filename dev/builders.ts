import { DEFAULT_SETTINGS } from "../src/model/defaults";
import type { Channel, Collaborator, ProductCalc, Project, Settings } from "../src/model/types";
import {
  CHANNEL_TEMPLATES,
  templateBands,
  type TemplateId,
} from "../src/pricing/brazil/channelTemplates";
import { suggestedPrice, withValuesInForce } from "../src/pricing/product";
import { toReais } from "../src/pricing/units";

const CREATED_AT = "2026-12-01T12:00:00.000Z";

export function aProduct(fields: Partial<ProductCalc> = {}): ProductCalc {
  return {
    id: fields.name ?? "product",
    name: "Produto",
    productCost: 0,
    packagingCost: 0,
    indirectCost: 0,
    feePct: 0,
    feeFixed: 0,
    taxMode: "percent",
    taxPct: 0,
    meiActivity: "commerce",
    meiMonthlyUnits: 0,
    direction: "marginToPrice",
    targetMarginPct: 20,
    price: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

/** As the calculator would save it: at the suggested price, unless it has a price. */
export function priced(product: ProductCalc, settings: Settings = DEFAULT_SETTINGS): ProductCalc {
  const price = product.price || toReais(suggestedPrice(product, settings).result?.price ?? 0);
  return withValuesInForce({ ...product, price }, settings);
}

export function aCollaborator(fields: Partial<Collaborator> = {}): Collaborator {
  return {
    id: fields.name ?? "person",
    name: "Pessoa",
    role: "",
    salary: 3000,
    benefits: 0,
    chargesPct: 0,
    hoursPerMonth: 150,
    active: true,
    order: 0,
    ...fields,
  };
}

export function aProject(fields: Partial<Project> = {}): Project {
  return {
    id: fields.name ?? "project",
    name: "Projeto",
    hours: [],
    extraCosts: 0,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function aChannel(id: TemplateId, name: string = id): Channel {
  const template = CHANNEL_TEMPLATES[id];
  return {
    id,
    name,
    bands: templateBands(template),
    ...(template.asOf && { asOf: template.asOf }),
  };
}

export function someSettings(fields: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, ...fields };
}
