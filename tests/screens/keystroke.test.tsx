import { screen } from "@testing-library/react-native";

import { sampleData } from "../../dev/sampleData";
import { fill, renderApp, tap } from "../support/renderApp";

const LEAVES = ["Text", "TextInput"];

/** The inputs and texts that the second keystroke renders again: rendering gives a node new props. */
async function renderedByTyping(field) {
  const leaves = () => screen.UNSAFE_root.findAll((node) => LEAVES.includes(node.type));
  await fill({ [field]: "6" });
  const before = new Set(leaves().map((node) => node.props));
  await fill({ [field]: "60" });
  return leaves()
    .filter((node) => !before.has(node.props))
    .map(({ type, props }) =>
      type === "TextInput" ? props.testID : [props.children].flat().at(-1),
    );
}

test.each([
  ["calculator", "productCost", () => tap("product-new")],
  ["cost sheet", "quantity", () => tap(screen.getByText("Brigadeiro"), "cost-sheet")],
  ["project form", "hours", () => tap("tab-services", "projects-open", "project-new")],
])("in the %s, a keystroke renders only its field and the figures", async (_, field, open) => {
  await renderApp(sampleData);
  await open();
  const rendered = await renderedByTyping(field);
  const figures = rendered.filter((text) => /\d,\d/.test(text));
  expect(figures.length).toBeGreaterThan(0);
  expect(rendered.filter((text) => !figures.includes(text))).toEqual([`field-${field}`]);
});
