import { validate } from "zod/mini";

import { isFields, itemKey } from "./applyChange";
import { DEFAULT_SETTINGS, EMPTY_DATA } from "../model/defaults";
import { ITEM_SCHEMAS, settingsSchema } from "../model/schemas";
import type { AppData, DataKey } from "../model/types";

export interface Salvaged<Value> {
  value: Value;
  /** The text of whatever could not be used. */
  damage: string | null;
  /** It was not even the list or the object that the key holds. */
  shapeless?: boolean;
}

/** Valid parts are kept as they were stored, with any fields unknown to this version. */
interface Sorted {
  valid: unknown;
  invalid: object;
}

function sortItems(items: unknown[], list: keyof typeof ITEM_SCHEMAS): Sorted {
  const valid = new Map<unknown, unknown>();
  const invalid: unknown[] = [];
  for (const item of items) {
    const key = itemKey(item);
    if (validate(ITEM_SCHEMAS[list], item) && !valid.has(key)) valid.set(key, item);
    else invalid.push(item);
  }
  return { valid: [...valid.values()], invalid };
}

const isEmpty = (parts: object): boolean => Object.keys(parts).length === 0;

function sortSettings(stored: Record<string, unknown>): Sorted {
  const valid = { ...stored };
  const invalid: Record<string, unknown> = {};
  for (const [name, schema] of Object.entries(settingsSchema.shape)) {
    const value = stored[name];
    if (name in ITEM_SCHEMAS && Array.isArray(value)) {
      const items = sortItems(value, name as keyof typeof ITEM_SCHEMAS);
      valid[name] = items.valid;
      if (!isEmpty(items.invalid)) invalid[name] = items.invalid;
    } else if (value !== undefined && !validate(schema, value)) {
      invalid[name] = value;
      delete valid[name];
    }
  }
  return { valid: { ...DEFAULT_SETTINGS, ...valid }, invalid };
}

export function salvageValue<Key extends DataKey>(
  key: Key,
  stored: unknown,
): Salvaged<AppData[Key]> {
  let sorted: Sorted | undefined;
  if (key === "settings") sorted = isFields(stored) ? sortSettings(stored) : undefined;
  else if (Array.isArray(stored)) sorted = sortItems(stored, key);

  if (!sorted)
    return { value: EMPTY_DATA[key], damage: JSON.stringify(stored ?? null), shapeless: true };
  const damage = isEmpty(sorted.invalid) ? null : JSON.stringify(sorted.invalid);
  return { value: sorted.valid as AppData[Key], damage };
}

/** Splits a key's stored text into what loads and what is damaged. */
export function salvageText<Key extends DataKey>(
  key: Key,
  text: string | null,
): Salvaged<AppData[Key]> {
  if (!text) return { value: EMPTY_DATA[key], damage: null };
  try {
    return salvageValue(key, JSON.parse(text));
  } catch {
    return { value: EMPTY_DATA[key], damage: text, shapeless: true };
  }
}
