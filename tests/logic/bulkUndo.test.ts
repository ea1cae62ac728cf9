import { createMemoryStorage } from "../../dev/memoryStorage";
import { sampleCatalogue } from "../../dev/sampleCatalogue";
import { planCostChange } from "../../src/pricing/bulk";
import { bulkRevision } from "../../src/store/edits/bulk";
import { deleteProduct, saveProduct } from "../../src/store/edits/products";
import { drained, openStore } from "../support/openStore";

async function afterRaisingCosts(count) {
  const data = sampleCatalogue(count);
  const app = await openStore(createMemoryStorage(data));
  const setItem = jest.spyOn(app.storage, "setItem");
  app.actions.commitBulk(
    bulkRevision("cost", planCostChange(data.productCalcs, data.settings, 800).changes),
  );
  await drained();
  return { app, setItem, original: data.productCalcs };
}

test("a bulk change of 3.000 products is one write, and Undo brings each one back exactly", async () => {
  const { app, setItem, original } = await afterRaisingCosts(3000);
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(
    app
      .stored("productCalcs")
      .every((product, index) => product.productCost > original[index].productCost),
  ).toBe(true);
  app.actions.undoBulk();
  await drained();
  expect(app.stored("productCalcs")).toEqual(original);
});

test("Undo keeps later edits and deletions, and still reverts a renamed product", async () => {
  const { app, original } = await afterRaisingCosts(3);
  await app.save(saveProduct({ ...original[0], productCost: 777 }));
  await app.save(deleteProduct(original[1].id));
  await app.save(saveProduct({ ...app.state().data.productCalcs[1], name: "Renamed" }));
  app.actions.undoBulk();
  expect(app.state().data.productCalcs).toMatchObject([
    { productCost: 777 },
    { name: "Renamed", productCost: original[2].productCost },
  ]);
});

test("Undo goes back through a deletion and the change before it", async () => {
  const { app, original } = await afterRaisingCosts(3);
  app.actions.commitBulk({ kind: "delete", before: app.state().data.productCalcs, after: [] });
  expect(app.state().data.productCalcs).toEqual([]);
  app.actions.undoBulk();
  app.actions.undoBulk();
  expect(app.state().data.productCalcs).toEqual(original);
});

test("nothing can be undone after all data is deleted", async () => {
  const { app } = await afterRaisingCosts(3);
  await app.actions.deleteAll();
  expect(app.state().bulkHistory).toEqual([]);
});
