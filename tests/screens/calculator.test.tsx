import { act, fireEvent, screen } from "@testing-library/react-native";

import { aChannel, aProduct, someSettings } from "../../dev/builders";
import { sampleData } from "../../dev/sampleData";
import { expectResults, fill, renderApp, settle, tap } from "../support/renderApp";

// Saved at 22,50 when the DAS was 80.
const cake = aProduct({
  name: "Bolo",
  productCost: 10,
  feePct: 10,
  taxMode: "mei",
  meiMonthlyUnits: 10,
  targetMarginPct: 10,
  price: 22.5,
});
const afterDasRose = {
  productCalcs: [cake],
  settings: someSettings({ meiTable: [{ activity: "commerce", monthlyDas: 90 }] }),
};

test.each([
  ["en", "No calculations yet"],
  ["pt", "Nenhum cálculo ainda"],
  ["es", "Nenhum cálculo ainda"],
])("on a device in %s the app reads %j", async (language, text) => {
  await renderApp({}, { language });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("one cost gives a price, a name is needed only to save, and a double tap saves once", async () => {
  const { stored } = await renderApp();
  await tap("product-new");
  expect(screen.queryByTestId("result-health")).toBeNull();
  await fill({ productCost: "50" });
  expectResults({
    price: "R$ 67,57",
    margin: "20,0%",
    markup: "1,35×",
    taxes: "R$ 4,05",
    netProfit: "R$ 13,52",
  });

  await tap("save");
  expect(screen.getByText("Enter a name")).toBeOnTheScreen();
  await fill({ name: "  Caneca " });
  const save = screen.getByTestId("save");
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)));
  await settle();
  expect(stored("productCalcs")).toMatchObject([{ name: "Caneca", price: 67.57 }]);
  expect(screen.getByTestId("product-row")).toHaveTextContent(/Caneca.*R\$ 67,57/);
});

test("bad text is named, hides the result and blocks Save, but only while its field shows", async () => {
  const { stored } = await renderApp();
  await tap("product-new");
  await fill({ name: "Caneca", productCost: "50", taxPct: "-5" });
  await tap("save");
  expect(screen.getByText("Cannot be negative")).toBeOnTheScreen();
  expect(screen.queryByTestId("result-price")).toBeNull();
  expect(stored("productCalcs")).toBeNull();

  await tap("choice-mei");
  await fill({ meiMonthlyUnits: "100" });
  await tap("save");
  expect(stored("productCalcs")).toMatchObject([{ taxMode: "mei", taxPct: 6, price: 63.53 }]);

  await tap("product-new");
  expect(screen.getByTestId("field-meiMonthlyUnits")).toHaveDisplayValue("100");
});

test("an error goes away when another field mends it", async () => {
  await renderApp();
  await tap("product-new", "save");
  expect(screen.getByText("Enter a cost")).toBeOnTheScreen();
  await fill({ packagingCost: "2" });
  expect(screen.queryByText("Enter a cost")).toBeNull();
});

test("Price → Margin starts from the computed price and keeps the target", async () => {
  const { stored } = await renderApp();
  await tap("product-new");
  await fill({ name: "Caneca", productCost: "50", targetMarginPct: "30" });
  await tap("choice-priceToMargin");
  expect(screen.getByTestId("field-price")).toHaveDisplayValue("78,13");
  await fill({ price: "80" });
  await tap("save");
  expect(stored("productCalcs")).toMatchObject([
    { price: 80, targetMarginPct: 30, direction: "priceToMargin" },
  ]);
});

test.each([
  ["a rename keeps it", () => fill({ name: "Bolo de pote" }), 22.5],
  [
    "an edit that is typed back keeps it",
    () => fill({ productCost: "11" }).then(() => fill({ productCost: "10" })),
    22.5,
  ],
  ["accepting takes the suggestion", () => tap("price-accept"), 23.75],
  ["a pricing edit takes the suggestion", () => fill({ productCost: "11" }), 25],
  [
    "it can be kept after a pricing edit",
    () => fill({ productCost: "11" }).then(() => tap("price-keep")),
    22.5,
  ],
])("the saved price: %s", async (_, edit, price) => {
  const { stored } = await renderApp(afterDasRose);
  expect(screen.getByTestId("product-row")).toHaveTextContent(
    /R\$ 22,50.*Attention.*5,6%.*Now R\$ 23,75/,
  );
  await tap("product-row");
  expectResults({ price: "R$ 23,75" });
  expect(screen.getByTestId("own-price")).toHaveTextContent(/Saved price R\$ 22,50/);
  await edit();
  await tap("save");
  expect(stored("productCalcs")).toMatchObject([
    { price, direction: "marginToPrice", targetMarginPct: 10 },
  ]);
});

test("opening a record and saving it changes no value", async () => {
  const { stored } = await renderApp(sampleData);
  for (const { name } of sampleData.productCalcs) await tap(screen.getByText(name), "save");
  expect(stored("productCalcs")).toEqual(sampleData.productCalcs);
});

test("with the settings unreadable, a product keeps its channel, its sheet and its figures", async () => {
  const product = {
    ...sampleData.productCalcs.find(({ costSheet }) => costSheet),
    channelId: "shopee",
    feePct: 20,
    price: 2.8,
  };
  const { stored } = await renderApp(
    { productCalcs: [product] },
    { fails: (_, key) => key === "settings" },
  );
  await tap("product-row");
  expectResults({ price: "R$ 2,80" });
  await fill({ name: "Beijinho" });
  await tap("save");
  expect(stored("productCalcs")).toEqual([
    { ...product, name: "Beijinho", updatedAt: expect.any(String) },
  ]);
});

test("going back to own fees drops the channel", async () => {
  const productCalcs = [aProduct({ productCost: 41, price: 60, channelId: "pix" })];
  const { stored } = await renderApp({
    productCalcs,
    settings: someSettings({ channels: [aChannel("pix")] }),
  });
  await tap("product-row", "choice-ownFees", "save");
  expect(stored("productCalcs")[0]).not.toHaveProperty("channelId");
});

test("working time needs its pay", async () => {
  await renderApp();
  await tap("product-new", "cost-sheet");
  await fill({ minutes: "45" });
  await tap("save");
  expect(screen.getByText("Enter what an hour of this work is worth")).toBeOnTheScreen();
});

test("a yield or a pack size of zero gets a clear message", async () => {
  await renderApp();
  await tap("product-new", "cost-sheet");
  await fill({ yield: "0" });
  expect(screen.getByText("Must be more than zero")).toBeOnTheScreen();
  expect(screen.queryByTestId("result-unitCost")).toBeNull();

  await fill({ yield: "1.250" });
  expect(screen.getByText("This is ambiguous: type 1250 or 1,25")).toBeOnTheScreen();

  await tap("material-add");
  await fill({ name: "Fita", packPrice: "5", packSize: "0" });
  await tap("save");
  expect(screen.getByText("Must be more than zero")).toBeOnTheScreen();
});
