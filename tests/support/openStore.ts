import { createMemoryStorage } from "../../dev/memoryStorage";
import { createAppStore } from "../../src/store/createAppStore";

/** The storage in memory answers in microtasks, so one turn of the event loop drains the queue. */
export const drained = () => new Promise((resolve) => setImmediate(resolve));

/** Starts the store as the app does. */
export async function openStore(storage = createMemoryStorage()) {
  const store = createAppStore(storage);
  const { actions } = store.getState();
  await actions.refresh();
  return {
    storage,
    actions,
    state: store.getState,
    stored: (key) => JSON.parse(storage.items.get(key) ?? "null"),
    async save(edit) {
      const accepted = actions.commit(edit);
      await drained();
      return accepted;
    },
  };
}

export const namesOf = (records) => records.map((record) => record.name);
