import { dequal } from "dequal/lite";

import { applyChange } from "./applyChange";
import { byteLength } from "./checkLimits";
import { setAsideKey } from "./keys";
import type { KeyValueStorage } from "./keyValueStorage";
import { salvageText } from "./salvage";
import { EMPTY_DATA } from "../model/defaults";
import { MAX_KEY_BYTES } from "../model/limits";
import type { AppData, DataKey } from "../model/types";

type Value = AppData[DataKey];

export class KeyFullError extends Error {}

/** One storage key: what it held when last read, with the changes that have yet to reach it. */
export class StoredKey {
  value: Value;
  hasLoaded = false;
  /** Damaged text that is still under the key. */
  damage: string | null = null;
  /** Damaged text under the sibling key. */
  setAside: string | null = null;

  private pending: { before: Value; after: Value }[] = [];
  private lastText: string | null | undefined;

  constructor(
    readonly key: DataKey,
    private readonly storage: KeyValueStorage,
  ) {
    this.value = EMPTY_DATA[key];
  }

  get hasPending(): boolean {
    return this.pending.length > 0;
  }

  change(after: Value): void {
    const before = this.value;
    if (dequal(before, after)) return;
    this.pending.push({ before, after });
    this.value = applyChange(before, before, after);
  }

  dropPending(): void {
    this.pending = [];
  }

  /** Has the next write replace the damaged text, with no copy of it kept. */
  discardDamage(): void {
    if (this.damage) this.pending.push({ before: this.value, after: this.value });
    this.damage = null;
  }

  /** Starts again from `stored`, with the pending changes on top. */
  rebase(stored: Value): void {
    this.value = this.pending.reduce(
      (value, { before, after }) => applyChange(value, before, after),
      stored,
    );
    this.hasLoaded = true;
    this.damage = null;
    this.lastText = undefined;
  }

  async read(): Promise<void> {
    const text = await this.storage.getItem(this.key);
    if (text === this.lastText) return;
    const { value, damage } = salvageText(this.key, text);
    // When nothing under the key is usable any more, the copy in memory is the best there is.
    if (!this.hasLoaded || !damage || damage !== text) this.rebase(value);
    this.damage = damage;
    this.lastText = text;
  }

  /** Never blind: it reads first, and sets any damaged text aside before replacing it. */
  async write({ mayRepair }: { mayRepair: boolean }): Promise<void> {
    await this.read();
    if (this.damage && !mayRepair) throw new Error(`${this.key} holds unfamiliar data`);
    if (this.damage) await this.putAside(this.damage);
    const written = this.pending.length;
    const text = JSON.stringify(this.value);
    await this.replaceText(this.key, this.lastText, text);
    this.pending.splice(0, written);
    this.damage = null;
    this.lastText = text;
  }

  async readSetAside(): Promise<void> {
    this.setAside = await this.storage.getItem(setAsideKey(this.key));
  }

  private async putAside(damage: string): Promise<void> {
    await this.readSetAside();
    if (this.setAside?.endsWith(damage)) return;
    const text = this.setAside ? `${this.setAside}\n\n${damage}` : damage;
    await this.replaceText(setAsideKey(this.key), this.lastText, text);
    this.setAside = text;
  }

  /** `readable` has just been read, so nothing up to its size is too large to read back. */
  private replaceText(
    key: string,
    readable: string | null | undefined,
    text: string,
  ): Promise<void> {
    const size = byteLength(text);
    if (size > MAX_KEY_BYTES && size > byteLength(readable ?? "")) throw new KeyFullError(key);
    return this.storage.setItem(key, text);
  }
}
