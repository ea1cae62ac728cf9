import { aProduct, someSettings } from "../../dev/builders";
import { sampleData } from "../../dev/sampleData";
import { nameWithSuffix } from "../../src/model/records";
import {
  catalogueOf,
  groupByFilter,
  searchEntries,
} from "../../src/screens/products/list/catalogue";

const namesIn = (entries) => entries.map((entry) => entry.product.name);
const sample = catalogueOf(sampleData.productCalcs, sampleData.settings, "name");

test.each([
  ["LUMINARIA", ["Luminária de mesa"]],
  ["  mesa\u00A0lumina\u0301ria ", ["Luminária de mesa"]],
  ["shopee", ["Fone sem fio", "Luminária de mesa"]],
  ["pix vela", ["Vela aromática"]],
  [".*", []],
])("searching for %j", (query, names) => {
  expect(namesIn(searchEntries(sample, query))).toEqual(names);
});

test("filters go by today's margin", () => {
  const { risk, attention, behind } = groupByFilter(sample);
  expect([risk, attention, behind].map(namesIn)).toEqual([
    ["Camiseta estampada"],
    ["Bolo de pote"],
    ["Bolo de pote"],
  ]);
});

test.each([
  ["newest", ["Kit 2", "água", "Kit 10"]],
  ["name", ["água", "Kit 2", "Kit 10"]],
  ["margin", ["Kit 10", "Kit 2", "água"]],
])("sorting by %s", (order, names) => {
  const products = [
    aProduct({ name: "Kit 10", productCost: 9, price: 10, createdAt: "2026-01-01T00:00:00.000Z" }),
    aProduct({ name: "água", productCost: 1, price: 10, createdAt: "2026-02-01T00:00:00.000Z" }),
    aProduct({ name: "Kit 2", productCost: 5, price: 10, createdAt: "2026-03-01T00:00:00.000Z" }),
  ];
  expect(namesIn(catalogueOf(products, someSettings(), order))).toEqual(names);
});

test("a copy's name fits the limit, with no emoji cut in half", () => {
  expect(nameWithSuffix("Caneca", "(copy)")).toBe("Caneca (copy)");
  expect(nameWithSuffix("🎂".repeat(30), "(copy)")).toBe(`${"🎂".repeat(26)} (copy)`);
});
