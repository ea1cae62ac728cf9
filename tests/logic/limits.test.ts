import { aChannel, aCollaborator, aProduct, aProject, someSettings } from "../../dev/builders";
import { createMemoryStorage } from "../../dev/memoryStorage";
import { planCostChange } from "../../src/pricing/bulk";
import { bulkRevision } from "../../src/store/edits/bulk";
import { deleteProduct, saveProduct } from "../../src/store/edits/products";
import { saveCollaborator, saveProject } from "../../src/store/edits/services";
import { saveChannel, saveMaterial } from "../../src/store/edits/settings";
import { openStore } from "../support/openStore";

const many = (count, record) =>
  Array.from({ length: count }, (_, index) => ({ ...record, id: `id${index}` }));
const material = { id: "new", name: "Fita", packPrice: 1, packSize: 1, unit: "m" };
// Two bytes a letter.
const padded = (record, bytes) => ({ ...record, padding: "é".repeat(bytes / 2) });

test.each([
  ["productCalcs", 3000, aProduct(), saveProduct],
  ["collaborators", 200, aCollaborator(), saveCollaborator],
  ["projects", 1000, aProject(), saveProject],
  ["channels", 50, aChannel("pix"), saveChannel],
  ["materials", 1000, material, saveMaterial],
])("%s stop at %d, and can still be edited", async (list, limit, record, save) => {
  const records = { [list]: many(limit - 1, record) };
  const app = await openStore(
    createMemoryStorage(list in someSettings() ? { settings: records } : records),
  );
  expect(await app.save(save({ ...record, id: "last" }))).toBe(true);
  expect(await app.save(save(record))).toBe(false);
  expect(app.state().refusal).toBe(list);
  expect(await app.save(save({ ...record, id: "last", name: "Renamed" }))).toBe(true);
});

test.each([
  ["keySize", { productCalcs: many(3, padded(aProduct(), 1_000_000)) }],
  [
    "totalSize",
    {
      productCalcs: many(3, padded(aProduct(), 500_000)),
      projects: [padded(aProject(), 1_790_000)],
      collaborators: [padded(aCollaborator(), 1_790_000)],
    },
  ],
])("%s refuses growth, and never what shrinks the data", async (limit, data) => {
  const app = await openStore(createMemoryStorage(data));
  expect(await app.save(saveProduct(aProduct()))).toBe(false);
  expect(app.state().refusal).toBe(limit);
  expect(await app.save(saveProduct(aProduct({ id: "id1", name: "P" })))).toBe(true);
  expect(await app.save(deleteProduct("id0"))).toBe(true);
  expect(app.stored("productCalcs").map(({ name }) => name)).toEqual(["P", "Produto"]);
});

test("a change is not merged into a key that it would make too large to read", async () => {
  const storage = createMemoryStorage({ productCalcs: [padded(aProduct(), 1_799_500)] });
  storage.fails = (call) => call === "getItem";
  const app = await openStore(storage);
  await app.save(saveProduct(aProduct({ name: "Novo" })));
  storage.fails = () => false;
  await app.actions.refresh();
  expect(app.state().status.writeFailure).toBe("keySize");
  expect(app.stored("productCalcs")).toHaveLength(1);
});

test("a bulk change cannot take an amount past its limit", async () => {
  const productCalcs = [aProduct({ productCost: 9_999_999, price: 1 })];
  const app = await openStore(createMemoryStorage({ productCalcs }));
  const { changes } = planCostChange(productCalcs, someSettings(), 800);
  expect(app.actions.commitBulk(bulkRevision("cost", changes))).toBe(false);
  expect(app.state().refusal).toBe("amount");
});
