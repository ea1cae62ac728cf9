import * as fc from "fast-check";

import { aChannel, aProduct, aProject, someSettings } from "../../dev/builders";
import { createMemoryStorage } from "../../dev/memoryStorage";
import { EMPTY_DATA } from "../../src/model/defaults";
import { createBackup } from "../../src/storage/backupCode";
import { deleteProduct, saveProduct } from "../../src/store/edits/products";
import { deleteProject, saveProject } from "../../src/store/edits/services";
import { changeSettings, retire, saveChannel } from "../../src/store/edits/settings";
import { openStore } from "../support/openStore";

// A slot is one thing that a user can set: it holds a number, or 0 while it does not exist.
const record = (id, listIn, save, remove) => ({
  read: (data) => Number(listIn(data).find((item) => item.id === id)?.name ?? 0),
  write: (value) => (value ? save({ id, name: String(value) }) : remove(id)),
});
const setting = (name) => ({
  read: (data) => data.settings[name],
  write: (value) => changeSettings({ [name]: value }),
});

const slotsOf = (tab, field) => [
  ...["a", "b"].map((id) =>
    record(
      tab + id,
      (data) => data.productCalcs,
      (fields) => saveProduct(aProduct(fields)),
      deleteProduct,
    ),
  ),
  record(
    tab,
    (data) => data.projects,
    (fields) => saveProject(aProject(fields)),
    deleteProject,
  ),
  record(
    tab,
    (data) => data.settings.channels,
    (fields) => saveChannel({ ...aChannel("pix"), ...fields }),
    (id) => retire("channels", id, "remove"),
  ),
  setting(field),
];

// Two tabs share every key. Each edits its own slots, so each slot has one right value.
const SLOTS = [slotsOf("one", "serviceOverhead"), slotsOf("two", "monthlySales")];
const BACKUP = createBackup(
  {
    ...EMPTY_DATA,
    productCalcs: [aProduct({ id: "onea", name: "9000" })],
    settings: someSettings({ monthlySales: 9001 }),
  },
  "2027-01-07",
);
const KEYS = [
  "productCalcs",
  "projects",
  "settings",
  "productCalcs.damaged",
  "restoreInProgress",
  "any",
];

class World {
  storage = createMemoryStorage();
  tabs = [];
  lastValue = 0;
  /** Per slot: the last acknowledged value, then any later ones that may have landed. */
  allowed = new Map(SLOTS.flat().map((slot) => [slot, [0]]));
  unacknowledged = [new Set(), new Set()];

  async restart(tab) {
    this.unacknowledged[tab].clear();
    this.tabs[tab] = await openStore(this.storage);
  }

  async edit(tab, index, deletes) {
    const slot = SLOTS[tab][index];
    const value = deletes ? 0 : ++this.lastValue;
    if (slot.read(this.tabs[tab].state().data) === value) return;
    expect(await this.tabs[tab].save(slot.write(value))).toBe(true);
    expect(slot.read(this.tabs[tab].state().data)).toBe(value);
    this.allowed.get(slot).push(value);
    this.unacknowledged[tab].add(slot);
    this.acknowledge(tab);
  }

  async retry(tab) {
    await this.tabs[tab].actions.refresh();
    this.acknowledge(tab);
  }

  /** With no "Not saved" on screen, the user takes everything as saved. */
  acknowledge(tab) {
    if (this.tabs[tab].state().status.writeFailure) return;
    for (const slot of this.unacknowledged[tab])
      this.allowed.set(slot, this.allowed.get(slot).slice(-1));
    this.unacknowledged[tab].clear();
  }

  fault(calls, failingKey, after) {
    this.storage.fails = (call, key) =>
      calls.includes(call) && [key, "any"].includes(failingKey) && after-- <= 0;
  }

  heal() {
    this.storage.fails = () => false;
  }

  damage() {
    const stored = this.storage.items.get("productCalcs");
    if (stored)
      this.storage.items.set("productCalcs", JSON.stringify([...JSON.parse(stored), { id: 7 }]));
  }

  async restore(tab) {
    if (!(await this.tabs[tab].actions.restore(BACKUP))) return;
    for (const slot of SLOTS.flat()) this.allowed.set(slot, [slot.read(BACKUP.data)]);
    this.unacknowledged[tab].clear();
    await this.restart(1 - tab);
  }

  /** What a healthy start would find if the app died now. */
  async check() {
    const { data } = (
      await openStore(createMemoryStorage(Object.fromEntries(this.storage.items)))
    ).state();
    for (const [slot, values] of this.allowed) expect(values).toContain(slot.read(data));
  }
}

const tab = fc.nat(1);
const step = (weight, name, ...inputs) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...inputs),
});
const anyStep = fc.oneof(
  step(8, "edit", tab, fc.nat(4), fc.constantFrom(false, false, true)),
  step(
    3,
    "fault",
    fc.subarray(["getItem", "setItem", "removeItem"], { minLength: 1 }),
    fc.constantFrom(...KEYS),
    fc.nat(3),
  ),
  step(2, "heal"),
  step(2, "retry", tab),
  step(3, "restart", tab),
  step(1, "damage"),
  step(1, "restore", tab),
);

test("no acknowledged save is lost in 1.000 random sequences of edits, faults and restarts", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 40 }), async (steps) => {
      const world = new World();
      await world.restart(0);
      await world.restart(1);
      for (const [name, ...inputs] of steps) {
        await world[name](...inputs);
        await world.check();
      }
    }),
    { seed: 20270107, numRuns: 1000 },
  );
});
