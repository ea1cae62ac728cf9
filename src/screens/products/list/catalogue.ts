import { foldText, sortByName, wordMatcher } from "../../../i18n/search";
import { findById } from "../../../model/lookup";
import { newestFirst } from "../../../model/records";
import type { ProductCalc, ProductSettings } from "../../../model/types";
import { HEALTH_LEVELS } from "../../../pricing/health";
import { type Standing, standingOf } from "../../../pricing/product";

export const SORT_ORDERS = ["newest", "name", "margin"] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const FILTERS = ["all", "behind", ...HEALTH_LEVELS] as const;
export type Filter = (typeof FILTERS)[number];

export interface Entry extends Standing {
  product: ProductCalc;
  channelName: string | undefined;
  searchText: string;
}

// Saving one product then prices one, and leaves every other row's props as they were.
const entries = new WeakMap<ProductCalc, { settings: ProductSettings; entry: Entry }>();

function entryOf(product: ProductCalc, settings: ProductSettings): Entry {
  const known = entries.get(product);
  if (known?.settings === settings) return known.entry;
  const channelName = findById(settings.channels, product.channelId)?.name;
  const { current, behind } = standingOf(product, settings);
  const entry = {
    product,
    current,
    behind,
    channelName,
    searchText: foldText(`${product.name} ${channelName ?? ""}`),
  };
  entries.set(product, { settings, entry });
  return entry;
}

const marginOf = (entry: Entry): number => entry.current?.margin ?? Number.MIN_SAFE_INTEGER;

/** By margin, the lowest comes first: those are the prices to look at. */
export function catalogueOf(
  products: readonly ProductCalc[],
  settings: ProductSettings,
  order: SortOrder,
): Entry[] {
  const all = newestFirst(products).map((product) => entryOf(product, settings));
  if (order === "name") return sortByName(all, (entry) => entry.product.name);
  return order === "margin" ? all.sort((a, b) => marginOf(a) - marginOf(b)) : all;
}

export function searchEntries(all: readonly Entry[], query: string): Entry[] {
  const matches = wordMatcher(query);
  return all.filter((entry) => matches(entry.searchText));
}

export function groupByFilter(found: Entry[]): Record<Filter, Entry[]> {
  const groups: Record<Filter, Entry[]> = {
    all: found,
    behind: [],
    risk: [],
    attention: [],
    healthy: [],
    optimal: [],
  };
  for (const entry of found) {
    if (entry.current) groups[entry.current.health].push(entry);
    if (entry.behind !== undefined) groups.behind.push(entry);
  }
  return groups;
}
