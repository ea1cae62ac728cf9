import { screen } from "@testing-library/react-native";

import { sampleData } from "../../dev/sampleData";
import { fill, renderApp, settle, tap } from "../support/renderApp";

test("a valid value is stored with no blur, and an invalid one leaves no part of itself", async () => {
  const { stored } = await renderApp();
  await tap("tab-settings");
  await fill({ serviceOverhead: "1.500" });
  expect(stored("settings").serviceOverhead).toBe(1500);
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  await settle(2500);
  expect(screen.queryByText("Saved")).toBeNull();

  for (const serviceMarginPct of ["1", "15", "150"]) await fill({ serviceMarginPct });
  expect(screen.getByText("Must be between 0 and 100")).toBeOnTheScreen();
  expect(stored("settings").serviceMarginPct).toBe(20);
});

test("monthly sales of zero get a clear message, and no fixed-cost share", async () => {
  await renderApp();
  await tap("tab-settings");
  await fill({ monthlyFixedCosts: "1000", monthlySales: "0" });
  expect(screen.getByText("Must be more than zero")).toBeOnTheScreen();
  expect(screen.getByTestId("fixed-cost-share")).toHaveTextContent(
    /Enter monthly sales above zero/,
  );
});

test("a channel's bands must start at 0 and rise", async () => {
  const { stored } = await renderApp();
  await tap("tab-settings", "channels-open", "channel-new", "template-blank");
  await fill({ name: "Feira", from: "5" });
  await tap("save");
  expect(screen.getByText("The first band must start at 0")).toBeOnTheScreen();

  await fill({ from: "0" });
  await tap("band-add");
  await fill({ from: "0", feePct: "5" });
  expect(screen.getByText("Must be higher than the start of the band before")).toBeOnTheScreen();

  await fill({ from: "50" });
  await tap("save");
  expect(stored("settings").channels).toMatchObject([
    { bands: [{ from: 0 }, { from: 50, feePct: 5 }] },
  ]);
});

test("a category's commission reaches every band, also when it is changed later", async () => {
  const { stored } = await renderApp();
  await tap("tab-settings", "channels-open", "channel-new", "template-mercadoLivreClassic");
  await fill({ commission: "10" });
  await tap("save", "channel-row");
  for (const commission of ["9", "99", "", "13,5"]) await fill({ commission });
  await tap("save");
  expect(stored("settings").channels[0].bands.map((band) => band.feePct)).toEqual([
    63.5,
    ...Array(8).fill(13.5),
  ]);
});

test.each([
  ["channels", "Shopee", "2 products"],
  ["materials", "Chocolate", "1 product"],
])(
  "deleting one of the %s in use warns, archives it and changes no figure",
  async (list, name, users) => {
    const { stored } = await renderApp(sampleData);
    const figures = () => screen.getAllByText(/R\$|%/).map((text) => text.props.children);
    const before = figures();
    await tap("tab-settings", `${list}-open`);
    await tap(screen.getByText(name), "delete");
    expect(
      screen.getByText(new RegExp(`used by ${users}\\. It will be archived`)),
    ).toBeOnTheScreen();
    await tap("confirm");
    expect(screen.queryByText(name)).toBeNull();
    expect(stored("settings")[list][0]).toMatchObject({ name, archived: true });
    await tap("tab-products");
    expect(figures()).toEqual(before);
  },
);
