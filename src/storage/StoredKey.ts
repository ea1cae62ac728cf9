import { applyChange } from "./applyChange";
import { setAsideKey } from "./keys";
import type { KeyValueStorage } from "./keyValueStorage";
import { salvageText } from "./salvage";
import { serialise, sized, type SizedText } from "./serialise";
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

  /** `after` is the value as it was edited, and `result` is that change applied to the current value. */
  change(after: Value, result: Value): void {
    if (result === this.value) return;
    this.pending.push({ before: this.value, after });
    this.value = result;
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
    const { value, damage, shapeless } = salvageText(this.key, text);
    // Shapeless text cannot tell what the key held, so a copy in memory is the best there is.
    if (!(shapeless && this.hasLoaded)) this.rebase(value);
    this.damage = damage;
    this.lastText = text;
  }

  /** Never blind: it reads first, and sets any damaged text aside before replacing it. */
  async write({ mayRepair }: { mayRepair: boolean }): Promise<void> {
    await this.read();
    if (this.damage && !mayRepair) throw new Error(`${this.key} holds unfamiliar data`);
    if (this.damage) await this.putAside(this.damage);
    const written = this.pending.length;
    const json = serialise(this.value);
    await this.setReadable(this.key, json);
    this.pending.splice(0, written);
    this.damage = null;
    this.lastText = json.text;
  }

  async readSetAside(): Promise<void> {
    this.setAside = await this.storage.getItem(setAsideKey(this.key));
  }

  private async putAside(damage: string): Promise<void> {
    await this.readSetAside();
    if (this.setAside?.endsWith(damage)) return;
    const text = this.setAside ? `${this.setAside}\n\n${damage}` : damage;
    await this.setReadable(setAsideKey(this.key), sized(text));
    this.setAside = text;
  }

  /** Refuses text that might not read back: over the limit, and larger than what was just read. */
  private setReadable(key: string, { text, bytes }: SizedText): Promise<void> {
    if (bytes > MAX_KEY_BYTES && bytes > sized(this.lastText ?? "").bytes)
      throw new KeyFullError(key);
    return this.storage.setItem(key, text);
  }
}
