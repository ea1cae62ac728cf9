import * as z from "zod/mini";

import { DATA_KEYS } from "./keys";
import { serialise } from "./serialise";
import { type Limit, MAX_KEY_BYTES, MAX_RECORDS, MAX_TOTAL_BYTES } from "../model/limits";
import { countOf, LIST_NAMES } from "../model/records";
import { ITEM_SCHEMAS, settingsSchema } from "../model/schemas";
import type { AppData } from "../model/types";

const storedSize = (value: object): number => serialise(value).bytes;

const totalSize = (data: AppData): number =>
  DATA_KEYS.reduce((total, key) => total + storedSize(data[key]), 0);

function changesAreValid(before: AppData, after: AppData): boolean {
  return DATA_KEYS.every((key) => {
    if (after[key] === before[key]) return true;
    if (key === "settings") return z.validate(settingsSchema, after.settings);
    const unchanged = new Set<object>(before[key]);
    return after[key].every((item) => unchanged.has(item) || z.validate(ITEM_SCHEMAS[key], item));
  });
}

/** The limit that a change would pass. A change that does not grow the data passes none. */
export function exceededLimit(before: AppData, after: AppData): Limit | null {
  const growsPast = (max: number, measure: (data: AppData) => number): boolean =>
    measure(after) > max && measure(after) > measure(before);

  // Forms check all that is typed, so only a computed amount can fail its schema here.
  if (!changesAreValid(before, after)) return "amount";
  for (const name of LIST_NAMES) {
    if (growsPast(MAX_RECORDS[name], (data) => countOf(data, name))) return name;
  }
  for (const key of DATA_KEYS) {
    if (growsPast(MAX_KEY_BYTES, (data) => storedSize(data[key]))) return "keySize";
  }
  return growsPast(MAX_TOTAL_BYTES, totalSize) ? "totalSize" : null;
}

export function fitsStorage(data: AppData): boolean {
  return (
    totalSize(data) <= MAX_TOTAL_BYTES &&
    DATA_KEYS.every((key) => storedSize(data[key]) <= MAX_KEY_BYTES)
  );
}
