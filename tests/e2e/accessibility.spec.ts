import axe from "axe-core";

import { expect, test } from "./app";
import { tour, tourData } from "./tour";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

test.slow();

for (const [colorScheme, locale] of [
  ["light", "pt-BR"],
  ["dark", "en-US"],
]) {
  test.describe(`${colorScheme}, ${locale}`, () => {
    test.use({ colorScheme, locale });

    test("axe finds no WCAG 2.2 AA violation on any screen", async ({ app, page }) => {
      await app.open(tourData);
      await page.evaluate(axe.source);
      await tour(app, async (screen) => {
        const { violations } = await page.evaluate(
          (runOnly) => window.axe.run({ runOnly }),
          WCAG_22_AA,
        );
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
        expect.soft(found, screen).toEqual([]);
      });
    });
  });
}

/** Runs in the page: texts that are clipped or off the screen, and amounts that are split or cut. */
function cutTexts() {
  const cut = [];
  for (const element of document.querySelectorAll("[dir=auto]")) {
    if (!element.checkVisibility() || element.closest("[data-testid^=filter-]")) continue;
    if (element.matches("textarea, input:not([inputmode])")) continue;
    const clipped = element.scrollWidth > element.clientWidth + 1;
    if (clipped || element.getBoundingClientRect().right > innerWidth)
      cut.push(element.value ?? element.textContent);

    for (const node of element.childNodes) {
      for (const { 0: amount, index } of node.nodeValue?.matchAll(/R\$\u00A0[\d.]+,\d\d/g) ?? []) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + amount.length);
        if (range.getClientRects().length > 1) cut.push(node.nodeValue);
      }
    }
  }
  return cut;
}

for (const [width, textSize, locale] of [
  [320, 200, "pt-BR"],
  [320, 200, "en-US"],
  [360, 100, "pt-BR"],
]) {
  test.describe(`${width} px wide, text at ${textSize}%, ${locale}`, () => {
    test.use({ viewport: { width, height: 640 }, locale });

    test("no text is cut on any screen", async ({ app, page, context }) => {
      const session = await context.newCDPSession(page);
      await session.send("Page.setFontSizes", { fontSizes: { standard: (16 * textSize) / 100 } });
      await app.open(tourData);
      await tour(app, async (screen) =>
        expect.soft(await page.evaluate(cutTexts), screen).toEqual([]),
      );
    });
  });
}
