export interface Identified {
  id: string;
}

// Lists are never changed in place, so each one's index holds for as long as the list does.
const indexes = new WeakMap<readonly Identified[], Map<string, Identified>>();

export function findById<Item extends Identified>(
  list: readonly Item[],
  id: string | undefined,
): Item | undefined {
  if (id === undefined) return undefined;
  let index = indexes.get(list);
  if (!index) {
    index = new Map(list.map((item) => [item.id, item]));
    indexes.set(list, index);
  }
  return index.get(id) as Item | undefined;
}

/** The channels or materials that are still on offer. */
export function withoutArchived<Item extends { archived?: boolean }>(
  list: readonly Item[],
): Item[] {
  return list.filter((item) => !item.archived);
}
