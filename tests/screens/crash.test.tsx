import { screen } from "@testing-library/react-native";

import { fill, renderApp, tap } from "../support/renderApp";

jest.mock("../../src/screens/settings/HelpScreen", () => ({
  HelpScreen() {
    throw new Error("A screen that throws");
  },
}));

test("a screen that throws leaves a way back, with even an unwritten change intact", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { storage, stored } = await renderApp({}, { fails: (call) => call === "setItem" });
  await tap("product-new");
  await fill({ name: "Caneca", productCost: "50" });
  await tap("save", "tab-settings", "help-open");
  expect(screen.getByText("Something went wrong on this screen")).toBeOnTheScreen();

  storage.fails = () => false;
  await tap("back", "retry");
  expect(screen.getByText("Caneca")).toBeOnTheScreen();
  expect(stored("productCalcs")).toHaveLength(1);
});
