import type { Identified } from "../../model/lookup";
import type { AppData } from "../../model/types";

/** A change to the data, made without touching the original. */
export type Edit = (data: AppData) => AppData;

export function withItem<Item extends Identified>(list: readonly Item[], item: Item): Item[] {
  return list.some(({ id }) => id === item.id)
    ? list.map((other) => (other.id === item.id ? item : other))
    : [...list, item];
}

export function withoutItem<Item extends Identified>(list: readonly Item[], id: string): Item[] {
  return list.filter((item) => item.id !== id);
}
