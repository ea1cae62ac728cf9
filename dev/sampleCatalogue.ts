import { aProduct, priced } from "./builders";
import { sampleData } from "./sampleData";
import type { AppData } from "../src/model/types";

const THINGS = [
  "Caneca",
  "Camiseta",
  "Vela",
  "Luminária",
  "Capa de celular",
  "Garrafa térmica",
  "Mochila",
  "Tapete",
  "Boné",
  "Relógio",
  "Fone",
  "Toalha",
  "Almofada",
  "Caderno",
];
const TRAITS = [
  "azul",
  "estampada",
  "de algodão",
  "premium",
  "infantil",
  "rústica",
  "com alça",
  "inox",
  "slim",
  "floral",
  "preta",
  "de bambu",
  "edição limitada",
];
const ID_CHARACTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-"];
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** The sample data with `count` varied products, the same for the same seed. */
export function sampleCatalogue(count: number, seed = 1): AppData {
  let state = seed;
  const below = (limit: number): number => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * limit);
  };
  const pick = <Item>(items: readonly Item[]): Item => items[below(items.length)] as Item;
  const { settings } = sampleData;

  const productCalcs = Array.from({ length: count }, () => {
    const created = Date.UTC(2025, 0) + below(YEAR_MS);
    const channel = pick([undefined, ...settings.channels]);
    const product = aProduct({
      id: Array.from({ length: 12 }, () => pick(ID_CHARACTERS)).join(""),
      name: `${pick(THINGS)} ${pick(TRAITS)} ${below(9000)}`,
      productCost: (200 + below(30_000)) / 100,
      packagingCost: below(500) / 100,
      indirectCost: below(300) / 100,
      feePct: below(2000) / 100,
      feeFixed: below(700) / 100,
      taxMode: pick(["percent", "percent", "mei"] as const),
      taxPct: (400 + below(800)) / 100,
      meiMonthlyUnits: 20 + below(500),
      targetMarginPct: 5 + below(30),
      createdAt: new Date(created).toISOString(),
      updatedAt: new Date(created + below(YEAR_MS)).toISOString(),
      ...(channel && { channelId: channel.id }),
    });
    return priced(product, settings);
  });
  return { ...sampleData, productCalcs };
}
