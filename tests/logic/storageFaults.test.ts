import { aChannel, aCollaborator, aProduct, aProject, someSettings } from "../../dev/builders";
import { createMemoryStorage } from "../../dev/memoryStorage";
import { sampleCatalogue } from "../../dev/sampleCatalogue";
import { sampleData } from "../../dev/sampleData";
import { EMPTY_DATA } from "../../src/model/defaults";
import { createAppStore } from "../../src/store/createAppStore";
import { deleteProduct, saveProduct } from "../../src/store/edits/products";
import { deleteCollaborator, saveCollaborator, saveProject } from "../../src/store/edits/services";
import { changeSettings, saveChannel, setMonthlyDas } from "../../src/store/edits/settings";
import { drained, namesOf, openStore } from "../support/openStore";

const mug = aProduct({ name: "Caneca", productCost: 10, price: 20 });
const candle = aProduct({ name: "Vela", productCost: 5, price: 12 });
const failing = (failingCall, failingKey) => (call, key) =>
  call === failingCall && key === (failingKey ?? key);
const never = () => false;
const openOn = (data, fails = never) =>
  openStore(Object.assign(createMemoryStorage(data), { fails }));

describe("a rejected read", () => {
  test("loads the other keys, is never written blind, and merges once it reads", async () => {
    const app = await openOn(sampleCatalogue(150), failing("getItem", "productCalcs"));
    expect(app.state()).toMatchObject({
      status: { readFailed: true },
      data: { productCalcs: [], projects: sampleData.projects },
    });

    await app.save(saveProduct(mug));
    expect(app.stored("productCalcs")).toHaveLength(150);
    expect(app.state().status.writeFailure).toBe("rejected");

    app.storage.fails = never;
    await app.actions.refresh();
    expect(app.stored("productCalcs")).toHaveLength(151);
    expect(app.state().data.productCalcs).toHaveLength(151);
    expect(app.state().status).toMatchObject({ readFailed: false, writeFailure: null });
  });

  test("of the settings does not put the defaults over them", async () => {
    const settings = someSettings({
      serviceOverhead: 900,
      meiTable: [{ activity: "mixed", monthlyDas: 99 }],
    });
    const app = await openOn({ settings }, failing("getItem", "settings"));
    await app.save(setMonthlyDas("commerce", 90));
    app.storage.fails = never;
    await app.actions.refresh();
    expect(app.stored("settings")).toEqual({
      ...settings,
      meiTable: [...settings.meiTable, { activity: "commerce", monthlyDas: 90 }],
    });
  });

  test("of the team prunes no hours", async () => {
    const app = await openOn(sampleData, failing("getItem", "collaborators"));
    await app.save(saveProject(aProject({ name: "Novo" })));
    expect(app.stored("projects").slice(0, 2)).toEqual(sampleData.projects);
  });
});

describe("damage", () => {
  test.each(['[{"id":"a","name":"Can', '{"not":"a list"}', "42"])(
    "%s is set aside, and saving works",
    async (text) => {
      const app = await openOn({ productCalcs: text });
      await app.save(saveProduct(mug));
      expect(namesOf(app.stored("productCalcs"))).toEqual(["Caneca"]);
      expect((await openStore(app.storage)).state().status.damaged).toEqual([
        { key: "productCalcs", text },
      ]);

      await app.actions.discardSetAside("productCalcs");
      expect([...app.storage.items.keys()].sort()).toEqual(["productCalcs", "settings"]);
    },
  );

  test("valid records and fields load around invalid ones", async () => {
    const invalid = [null, { ...candle, productCost: -1 }, { ...mug, name: "Same id" }];
    const settings = {
      serviceOverhead: 500,
      serviceTaxPct: "6",
      channels: [aChannel("pix"), { id: "x" }],
    };
    const app = await openOn({ productCalcs: [mug, ...invalid], settings });
    expect(app.state().data).toMatchObject({
      productCalcs: [mug],
      settings: { serviceOverhead: 500, serviceTaxPct: 6, channels: [{ id: "pix" }] },
    });
    expect(app.stored("productCalcs.damaged")).toEqual(invalid);
    expect(app.stored("settings.damaged")).toEqual({ serviceTaxPct: "6", channels: [{ id: "x" }] });
  });

  test("that cannot be set aside stays under its key, until it is discarded", async () => {
    const app = await openOn(
      { productCalcs: "[broken" },
      failing("setItem", "productCalcs.damaged"),
    );
    await app.save(saveProduct(mug));
    expect(app.storage.items.get("productCalcs")).toBe("[broken");
    expect(app.state().status).toMatchObject({
      writeFailure: "rejected",
      damaged: [{ text: "[broken" }],
    });

    await app.actions.discardSetAside("productCalcs");
    expect(namesOf(app.stored("productCalcs"))).toEqual(["Caneca"]);
  });

  test("that appears while the app runs is mended from memory", async () => {
    const app = await openOn({ productCalcs: [mug] });
    app.storage.items.set("productCalcs", "[broken");
    await app.actions.refresh();
    expect(app.stored("productCalcs")).toEqual([mug]);
    expect(app.storage.items.get("productCalcs.damaged")).toBe("[broken");
  });

  test("joins what was set aside before", async () => {
    const app = await openOn({ projects: "[second", "projects.damaged": "[first" });
    expect(app.storage.items.get("projects.damaged")).toBe("[first\n\n[second");
  });
});

describe("writing", () => {
  test("a rejected write stays in memory until Retry succeeds", async () => {
    const app = await openOn({}, failing("setItem", "productCalcs"));
    await app.save(saveProduct(mug));
    await app.save(saveCollaborator(aCollaborator()));
    await app.actions.refresh();
    expect(app.state()).toMatchObject({
      status: { writeFailure: "rejected" },
      data: { productCalcs: [{ name: "Caneca" }] },
    });

    app.storage.fails = never;
    await app.actions.refresh();
    expect(app.state().status.writeFailure).toBeNull();
    expect(namesOf(app.stored("productCalcs"))).toEqual(["Caneca"]);
  });

  test("rapid saves land in order, however slow the first write is", async () => {
    const app = await openOn({});
    const { setItem } = app.storage;
    let delay = 30;
    app.storage.setItem = (key, text) =>
      new Promise((resolve) => setTimeout(resolve, (delay /= 2))).then(() => setItem(key, text));
    for (const serviceOverhead of [1, 2, 3, 4]) await app.save(changeSettings({ serviceOverhead }));
    await app.actions.refresh();
    expect(app.stored("settings").serviceOverhead).toBe(4);
  });

  test("a save made before loading ends joins what was stored", async () => {
    const storage = createMemoryStorage({ productCalcs: [candle] });
    createAppStore(storage).getState().actions.commit(saveProduct(mug));
    await drained();
    expect(namesOf(JSON.parse(storage.items.get("productCalcs")))).toEqual(["Vela", "Caneca"]);
  });

  test("fields that this version does not know stay as they were", async () => {
    const hours = [{ collaboratorId: "a", hours: 5, note: "kept" }];
    const app = await openOn({
      projects: [{ ...aProject({ hours }), client: "kept" }],
      settings: { future: [1] },
    });
    await app.save(saveProject(aProject({ hours: [{ collaboratorId: "a", hours: 8 }] })));
    await app.save(changeSettings({ theme: "dark" }));
    expect(app.stored("projects")).toMatchObject([
      { client: "kept", hours: [{ hours: 8, note: "kept" }] },
    ]);
    expect(app.stored("settings")).toMatchObject({ future: [1], theme: "dark" });
  });

  test("dying between two keys leaves an unknown id, which is kept and ignored", async () => {
    const app = await openOn(sampleData, failing("setItem", "projects"));
    await app.save(deleteCollaborator("Design"));
    app.storage.fails = never;
    const { data, status } = (await openStore(app.storage)).state();
    expect(namesOf(data.collaborators)).toEqual(["Programação", "Estágio"]);
    expect([data.projects, status.damaged]).toEqual([sampleData.projects, []]);
  });
});

describe("a newer schemaVersion", () => {
  const newer = { settings: { schemaVersion: 2 }, productCalcs: [mug, { id: "b", shape: "new" }] };

  test("shows what it can, refuses saves and overwrites nothing", async () => {
    const app = await openOn(newer);
    expect(await app.save(saveProduct(candle))).toBe(false);
    expect(app.state()).toMatchObject({
      refusal: "newerVersion",
      status: { newerVersion: true, damaged: [] },
      data: { productCalcs: [mug] },
    });
    expect(app.storage.items).toEqual(createMemoryStorage(newer).items);
  });

  test("that cannot be read still keeps its records in place", async () => {
    const app = await openOn(newer, failing("getItem", "settings"));
    await app.save(saveProduct(candle));
    expect(app.storage.items).toEqual(createMemoryStorage(newer).items);
    expect(app.state().status.writeFailure).toBe("rejected");
  });

  test("written by another tab stops this one's writes too", async () => {
    const app = await openOn({ productCalcs: [mug] });
    app.storage.items.set("settings", JSON.stringify(newer.settings));
    await app.save(deleteProduct(mug.id));
    expect(app.stored("productCalcs")).toEqual([mug]);
  });
});

test("two tabs' changes both survive", async () => {
  const one = await openOn({ productCalcs: [mug] });
  const other = await openStore(one.storage);
  await one.save(saveChannel(aChannel("shopee")));
  await other.save(changeSettings({ theme: "dark" }));
  await one.save(saveProduct(candle));
  await one.save(saveProduct({ ...mug, productCost: 11 }));
  await other.save(saveProduct({ ...mug, name: "Xícara" }));
  expect(one.stored("settings")).toMatchObject({ theme: "dark", channels: [{ id: "shopee" }] });
  expect(one.stored("productCalcs")).toMatchObject([
    { name: "Xícara", productCost: 11 },
    { name: "Vela" },
  ]);
});

describe("deleting all data", () => {
  test("also removes what was set aside and any pending write", async () => {
    const app = await openOn({ ...sampleData, "projects.damaged": "[x" }, failing("setItem"));
    await app.save(saveProduct(mug));
    expect(await app.actions.deleteAll()).toBe(true);
    app.storage.fails = never;
    await app.actions.refresh();
    expect(app.storage.items.size).toBe(0);
    expect(app.state().data).toEqual(EMPTY_DATA);
    expect(app.state().status).toMatchObject({ writeFailure: null, damaged: [] });
  });

  test("says so if it fails, and shows what is left", async () => {
    const app = await openOn(sampleData, failing("removeItem", "productCalcs"));
    expect(await app.actions.deleteAll()).toBe(false);
    expect(app.state()).toMatchObject({
      refusal: "deleteFailed",
      data: { productCalcs: sampleData.productCalcs },
    });
  });
});
