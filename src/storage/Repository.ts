import { applyChange } from "./applyChange";
import { type Backup, readBackup } from "./backupCode";
import { exceededLimit } from "./checkLimits";
import { DATA_KEYS, RESTORE_KEY, setAsideKey } from "./keys";
import type { KeyValueStorage } from "./keyValueStorage";
import { serialise } from "./serialise";
import { KeyFullError, StoredKey } from "./StoredKey";
import { EMPTY_DATA, SCHEMA_VERSION } from "../model/defaults";
import type { Limit } from "../model/limits";
import type { AppData, DataKey } from "../model/types";

export type Refusal = Limit | "newerVersion";

export interface StorageStatus {
  /** Some of what is stored may be missing from the data. */
  readFailed: boolean;
  newerVersion: boolean;
  hasPending: boolean;
  writeFailure: "rejected" | "keySize" | null;
  damaged: { key: DataKey; text: string }[];
}

export interface Snapshot {
  data: AppData;
  status: StorageStatus;
}

/** The app's data in memory, and the one queue through which it reaches storage. */
export class Repository {
  private readonly keys: StoredKey[];
  private queue: Promise<unknown> = Promise.resolve();
  private restoring: Backup | null = null;
  private restoreChecked = false;
  private writeFailure: StorageStatus["writeFailure"] = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onChange: (snapshot: Snapshot) => void,
  ) {
    this.keys = DATA_KEYS.map((key) => new StoredKey(key, storage));
  }

  get data(): AppData {
    return {
      ...EMPTY_DATA,
      ...Object.fromEntries(this.keys.map(({ key, value }) => [key, value])),
    };
  }

  get status(): StorageStatus {
    const newerVersion = this.data.settings.schemaVersion > SCHEMA_VERSION;
    return {
      readFailed: !this.restoreChecked || this.keys.some((stored) => !stored.hasLoaded),
      newerVersion,
      hasPending: this.keys.some((stored) => stored.hasPending),
      writeFailure: this.writeFailure,
      damaged: this.keys.flatMap(({ key, setAside, damage }) => {
        // What a newer version wrote is unfamiliar, not damaged.
        const text = [...new Set([setAside, !newerVersion && damage])].filter(Boolean).join("\n\n");
        return text ? [{ key, text }] : [];
      }),
    };
  }

  /** Reads every key and writes whatever is pending: at start, on return and for Retry. */
  refresh(): Promise<void> {
    return this.enqueue(() => this.sync("everything"));
  }

  /** Takes the change into memory at once, and queues its write. */
  save(edited: AppData): Refusal | null {
    const { data } = this;
    const next = applyChange(data, data, edited);
    const refusal = this.status.newerVersion ? "newerVersion" : exceededLimit(data, next);
    if (refusal) return refusal;
    for (const stored of this.keys) stored.change(edited[stored.key], next[stored.key]);
    this.publish();
    void this.enqueue(() => this.sync("changes"));
    return null;
  }

  /** Storing the code is the one write that decides: from then on, every start completes it. */
  restore(backup: Backup): Promise<boolean> {
    return this.enqueue(async () => {
      if (this.status.newerVersion) return false;
      if (!(await succeeds(this.storage.setItem(RESTORE_KEY, backup.code)))) return false;
      for (const stored of this.keys) stored.dropPending();
      this.beginRestore(backup);
      await this.sync("changes");
      return true;
    });
  }

  deleteAll(): Promise<boolean> {
    return this.enqueue(async () => {
      // Settings go last: they say which version wrote the rest.
      const order = [...DATA_KEYS.map(setAsideKey), ...[...DATA_KEYS].reverse(), RESTORE_KEY];
      const removed = await succeeds(this.removeInOrder(order));
      if (removed) {
        this.restoring = null;
        for (const stored of this.keys) {
          stored.dropPending();
          stored.rebase(EMPTY_DATA[stored.key]);
          stored.setAside = null;
        }
      }
      await this.sync("everything");
      return removed;
    });
  }

  discardSetAside(key: DataKey): Promise<boolean> {
    return this.enqueue(async () => {
      const removed = await succeeds(this.storage.removeItem(setAsideKey(key)));
      // With storage full, the text is still under its own key.
      if (!this.status.newerVersion)
        this.keys.find((stored) => stored.key === key)?.discardDamage();
      await this.sync("everything");
      return removed;
    });
  }

  private publish(): void {
    this.onChange({ data: this.data, status: this.status });
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task, task).finally(() => this.publish());
    this.queue = result;
    return result;
  }

  private async sync(scope: "everything" | "changes"): Promise<void> {
    // A write made while a restore may be unfinished would be erased when it finishes.
    const noRestoreLeft = await succeeds(this.finishRestore());
    if (this.restoring) {
      this.writeFailure = "rejected";
      return;
    }

    await Promise.allSettled(
      this.keys.flatMap((stored) => {
        if (scope === "everything") return [stored.read(), stored.readSetAside()];
        return stored.key === "settings" || !stored.hasLoaded ? [stored.read()] : [];
      }),
    );

    const { newerVersion, hasPending } = this.status;
    if (newerVersion || !noRestoreLeft) {
      this.writeFailure = hasPending ? "rejected" : null;
      return;
    }

    // Until the version has been read, what looks damaged may be a newer format.
    const mayRepair = this.keys.some(({ key, hasLoaded }) => key === "settings" && hasLoaded);
    let failure: StorageStatus["writeFailure"] = null;
    for (const stored of this.keys) {
      if (!stored.hasPending && !stored.damage) continue;
      try {
        await stored.write({ mayRepair });
      } catch (error) {
        if (stored.hasPending) failure = error instanceof KeyFullError ? "keySize" : "rejected";
      }
    }
    this.writeFailure = failure;
  }

  private beginRestore(backup: Backup): void {
    this.restoring = backup;
    for (const stored of this.keys) stored.rebase(backup.data[stored.key]);
  }

  private async finishRestore(): Promise<void> {
    const code = await this.storage.getItem(RESTORE_KEY);
    this.restoreChecked = true;
    if (code !== null) {
      const backup = this.restoring?.code === code ? this.restoring : readBackup(code).backup;
      if (backup) {
        this.beginRestore(backup);
        // The old data goes first, to make room.
        await this.removeInOrder(DATA_KEYS);
        for (const key of DATA_KEYS)
          await this.storage.setItem(key, serialise(backup.data[key]).text);
      }
      await this.storage.removeItem(RESTORE_KEY);
    }
    this.restoring = null;
  }

  private async removeInOrder(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.storage.removeItem(key);
  }
}

function succeeds(attempt: Promise<void>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}
