import { gzipSync } from "node:zlib";

import { aProduct } from "../../dev/builders";
import { createMemoryStorage } from "../../dev/memoryStorage";
import { sampleCatalogue } from "../../dev/sampleCatalogue";
import { sampleData } from "../../dev/sampleData";
import { EMPTY_DATA } from "../../src/model/defaults";
import { createBackup, readBackup } from "../../src/storage/backupCode";
import { saveProduct } from "../../src/store/edits/products";
import { namesOf, openStore } from "../support/openStore";

const createdAt = "2027-01-07T12:00:00.000Z";
const backup = createBackup(sampleData, createdAt);
const { code } = backup;
const codeOf = (text) => `MARGEMVIVA1:${gzipSync(text).toString("base64")}:FIM`;
const codeWith = (changes) => createBackup({ ...sampleData, ...changes }, createdAt).code;

test("300 varied products fit a WhatsApp message, and 3.000 come back whole", () => {
  expect(createBackup(sampleCatalogue(300), createdAt).code.length).toBeLessThan(60_000);
  const large = sampleCatalogue(3000);
  expect(readBackup(createBackup(large, createdAt).code).backup.data).toEqual(large);
});

test.each([
  ["as it was made", code],
  ["wrapped and spaced", code.replace(/.{7}/g, "$& \r\n\u200B")],
  [
    "inside a chat",
    `[07/01/2027 10:15] Loja: backup do Margem Viva 😀\n${code}\n[10:16] Loja: FIM`,
  ],
  ["quoted in a mail", code.replace(/.{60}/g, "> $&\n")],
  ["pasted twice", code + code],
])("a code is read %s", (_, text) => {
  expect(readBackup(text).backup).toEqual(backup);
});

test.each([
  ["empty", "", "foreign"],
  ["another app's", "eyJ0aGVtZSI6ImRhcmsifQ==", "foreign"],
  ["without its end", code.slice(0, -40), "cut"],
  ["without its start", code.slice(40), "cut"],
  ["without its middle", code.slice(0, 400) + code.slice(440), "altered"],
  ["of something else", codeOf("[1, 2]"), "altered"],
  ["with an invalid record", codeWith({ productCalcs: [aProduct({ price: -1 })] }), "altered"],
  ["of a newer format", code.replace("VIVA1", "VIVA2"), "newer"],
  ["with newer settings", codeWith({ settings: { schemaVersion: 2, theme: "sepia" } }), "newer"],
  ["too long", `MARGEMVIVA1:${"A".repeat(2_000_000)}:FIM`, "oversized"],
  [
    "too large for one key",
    codeWith({ productCalcs: [{ ...aProduct(), padding: "x".repeat(1_900_000) }] }),
    "oversized",
  ],
  ["that inflates to 200 MB", codeOf(Buffer.alloc(200e6, " ")), "oversized"],
])("a code is refused: %s", (_, text, problem) => {
  expect(readBackup(text)).toEqual({ problem });
});

test("no changed character gives other data", () => {
  for (let index = 0; index < code.length; index++) {
    const altered =
      code.slice(0, index) + (code[index] === "B" ? "C" : "B") + code.slice(index + 1);
    expect([undefined, sampleData]).toContainEqual(readBackup(altered).backup?.data);
  }
});

describe("restoring", () => {
  const old = { ...EMPTY_DATA, productCalcs: sampleCatalogue(3).productCalcs };

  test("dying at any call leaves all of the old data or all of the new, and no pending write", async () => {
    const outcomes = [];
    for (let survives = 0; survives < 14; survives++) {
      const app = await openStore(createMemoryStorage(old));
      app.storage.fails = (call) => call === "setItem";
      await app.save(saveProduct(aProduct({ name: "Pending" })));
      let calls = 0;
      app.storage.fails = () => calls++ >= survives;
      await app.actions.restore(backup);

      app.storage.fails = () => false;
      outcomes.push((await openStore(app.storage)).state().data);
      expect(app.storage.items.size).toBe(4);
    }
    expect(outcomes).toEqual([old, ...Array(13).fill(sampleData)]);
  });

  test("a save made while the restore cannot finish lands on the restored data", async () => {
    const app = await openStore(createMemoryStorage(old));
    app.storage.fails = (call, key) => call === "setItem" && key === "projects";
    await app.actions.restore(backup);
    await app.save(saveProduct(aProduct({ name: "Later" })));
    expect(app.state().status.writeFailure).toBe("rejected");

    app.storage.fails = () => false;
    await app.actions.refresh();
    expect(namesOf(app.stored("productCalcs"))).toEqual([
      ...namesOf(sampleData.productCalcs),
      "Later",
    ]);
  });

  test("does not overwrite a newer version's data", async () => {
    const app = await openStore(createMemoryStorage({ settings: { schemaVersion: 2 } }));
    expect(await app.actions.restore(backup)).toBe(false);
    expect([...app.storage.items.keys()]).toEqual(["settings"]);
  });
});
