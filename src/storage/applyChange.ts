import { dequal } from "dequal/lite";

type Fields = Record<string, unknown>;

/** What tells a list's items apart. Any other list is one value, replaced as a whole. */
const ITEM_KEYS = ["id", "activity", "collaboratorId"];

export function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function itemKey(item: unknown): unknown {
  if (!isFields(item)) return undefined;
  for (const name of ITEM_KEYS) if (name in item) return item[name];
  return undefined;
}

function isKeyedList(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.every((item) => itemKey(item) !== undefined);
}

function byKey(list: unknown[]): Map<unknown, unknown> {
  return new Map(list.map((item) => [itemKey(item), item]));
}

function applyToItems(target: unknown[], before: unknown[], after: unknown[]): unknown[] {
  const result = byKey(target);
  const removed = byKey(before);
  for (const item of after) {
    const key = itemKey(item);
    const previous = removed.get(key);
    removed.delete(key);
    if (!dequal(previous, item)) result.set(key, apply(result.get(key), previous, item));
  }
  for (const key of removed.keys()) result.delete(key);
  return [...result.values()];
}

function applyToFields(target: Fields, before: Fields, after: Fields): Fields {
  const result = { ...target };
  for (const [name, value] of Object.entries(after)) {
    result[name] = apply(target[name], before[name], value);
    if (result[name] === undefined) delete result[name];
  }
  return result;
}

function apply(target: unknown, before: unknown, after: unknown): unknown {
  if (dequal(before, after)) return target;
  if (isKeyedList(target) && isKeyedList(before) && isKeyedList(after)) {
    return applyToItems(target, before, after);
  }
  if (!isFields(after)) return after;
  return isFields(target) && isFields(before)
    ? applyToFields(target, before, after)
    : applyToFields({}, {}, after);
}

/**
 * Makes in `target` only the change that turned `before` into `after`: lists item by item, objects
 * field by field. A field is removed by setting it to undefined, so one that `after` does not
 * mention, such as a field unknown to this version, stays as it is.
 */
export function applyChange<Value>(target: Value, before: Value, after: Value): Value {
  return apply(target, before, after) as Value;
}
