// The fixtures are frozen: every later version must open them as they are.
import { readFileSync } from "node:fs";

import { createMemoryStorage } from "../../dev/memoryStorage";
import { standingOf } from "../../src/pricing/product";
import { estimateProject } from "../../src/pricing/project";
import { readBackup } from "../../src/storage/backupCode";
import stored from "../fixtures/format-1.json";
import { openStore } from "../support/openStore";

async function restoreFixture() {
  const app = await openStore();
  await app.actions.restore(
    readBackup(readFileSync("tests/fixtures/format-1-backup.txt", "utf8")).backup,
  );
  return openStore(app.storage);
}

test.each([
  ["stored data", () => openStore(createMemoryStorage(stored))],
  ["backup code", restoreFixture],
])("format 1's %s opens whole, with the same figures", async (_, open) => {
  const { data, status } = (await open()).state();
  const { productCalcs, collaborators, projects, settings } = data;
  expect(status.damaged).toEqual([]);
  expect(data).toMatchObject(stored);
  expect(productCalcs.map((product) => standingOf(product, settings).current.margin)).toEqual([
    200, 250, 63, -17, 351, 356, 189, 120,
  ]);
  expect(
    projects.map(
      (project) => estimateProject(project, collaborators, settings).quoted.result.price,
    ),
  ).toEqual([45548, 150000]);
});
