import type { DataKey } from "../model/types";

/** In writing order: a record lands before any record that refers to it. */
export const DATA_KEYS: readonly DataKey[] = [
  "settings",
  "collaborators",
  "productCalcs",
  "projects",
];

/** Holds a backup code from the moment its restore is confirmed until every key is written. */
export const RESTORE_KEY = "restoreInProgress";

export const setAsideKey = (key: DataKey): string => `${key}.damaged`;
