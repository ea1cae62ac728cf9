import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppData } from "../model/types";
import type { Backup } from "../storage/backupCode";
import type { KeyValueStorage } from "../storage/keyValueStorage";
import { type Refusal, Repository, type Snapshot } from "../storage/Repository";
import { applyBulk, type BulkChange, undoBulk } from "./edits/bulk";
import type { Edit } from "./edits/edit";

export interface AppState extends Snapshot {
  loaded: boolean;
  /** Why the last action changed nothing. */
  refusal: Refusal | "deleteFailed" | "restoreFailed" | null;
  damageSeen: boolean;
  /** Bulk changes that can be undone, the latest last. */
  bulkHistory: BulkChange[];
  actions: AppActions;
}

export interface AppActions {
  refresh: () => Promise<void>;
  /** False if the edit was refused. */
  commit: (edit: Edit) => boolean;
  commitBulk: (change: BulkChange) => boolean;
  undoBulk: () => void;
  forgetBulkHistory: () => void;
  dismissRefusal: () => void;
  dismissDamage: () => void;
  restore: (backup: Backup) => Promise<boolean>;
  deleteAll: () => Promise<boolean>;
  discardSetAside: (key: keyof AppData) => Promise<void>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(storage: KeyValueStorage): AppStore {
  return createStore<AppState>((set, get) => {
    const repository = new Repository(storage, (snapshot) => set({ ...snapshot, loaded: true }));

    function commit(edit: Edit): boolean {
      const refusal = repository.save(edit(repository.data));
      set({ refusal });
      return refusal === null;
    }

    function afterReplacing(done: boolean, failure: AppState["refusal"]): boolean {
      set(done ? { refusal: null, bulkHistory: [] } : { refusal: failure });
      return done;
    }

    return {
      data: repository.data,
      status: repository.status,
      loaded: false,
      damageSeen: false,
      refusal: null,
      bulkHistory: [],
      actions: {
        refresh: () => repository.refresh(),
        commit,
        commitBulk(change) {
          const done = commit(applyBulk(change));
          if (done) set({ bulkHistory: [...get().bulkHistory, change] });
          return done;
        },
        undoBulk() {
          const history = get().bulkHistory;
          const latest = history.at(-1);
          if (latest && commit(undoBulk(latest))) set({ bulkHistory: history.slice(0, -1) });
        },
        forgetBulkHistory: () => set({ bulkHistory: [] }),
        dismissRefusal: () => set({ refusal: null }),
        dismissDamage: () => set({ damageSeen: true }),
        restore: async (backup) =>
          afterReplacing(await repository.restore(backup), "restoreFailed"),
        deleteAll: async () => afterReplacing(await repository.deleteAll(), "deleteFailed"),
        async discardSetAside(key) {
          set({ refusal: (await repository.discardSetAside(key)) ? null : "deleteFailed" });
        },
      },
    };
  });
}
