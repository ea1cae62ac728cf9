import { INVISIBLE_MARKS } from "./parseNumber";
import { compareText } from "../model/records";

/** Lower case and without accents, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .replace(INVISIBLE_MARKS, "")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

/** Tests folded text for every word of the query, in any order. */
export function wordMatcher(query: string): (folded: string) => boolean {
  const words = foldText(query).split(/\s+/);
  return (folded) => words.every((word) => folded.includes(word));
}

/** Alphabetical, ignoring accents, with "Kit 2" before "Kit 10". */
export function sortByName<Item>(list: readonly Item[], nameOf: (item: Item) => string): Item[] {
  // Keys instead of Intl.Collator, which on Android crosses into Java for every comparison.
  return list
    .map((item) => ({
      item,
      key: foldText(nameOf(item)).replace(/\d+/g, (digits) => digits.padStart(12, "0")),
    }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ item }) => item);
}
