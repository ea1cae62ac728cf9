import { test as base, expect } from "@playwright/test";

export { expect };

/** Drives the app as a user does: it finds only what is on the screen in front. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  get(id) {
    return this.page.getByTestId(id).filter({ visible: true });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  row(id, name) {
    return this.get(id).filter({ hasText: name });
  }

  /** Opens the app on a device that holds `data`. Strings are stored as they are. */
  async open(data = {}) {
    await this.store(data);
    await this.page.goto("/");
    await this.get("product-new").waitFor();
  }

  async store(data) {
    await this.showPage("");
    const items = Object.entries(data).map(([key, value]) => [
      key,
      typeof value === "string" ? value : JSON.stringify(value),
    ]);
    return this.page.evaluate(
      (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
      items,
    );
  }

  /** Shows a page of the test's own, on the app's origin. */
  async showPage(html) {
    const body = `<!doctype html><link rel="icon" href="data:,">${html}`;
    await this.page.route("/blank", (route) => route.fulfill({ contentType: "text/html", body }));
    await this.page.goto("/blank");
    await this.page.unroute("/blank");
  }

  stored(key) {
    return this.page.evaluate((name) => localStorage.getItem(name), key).then(JSON.parse);
  }

  storedKeys() {
    return this.page.evaluate(() => Object.keys(localStorage).sort());
  }

  async restart() {
    await this.page.reload();
    await this.get("product-new").waitFor();
  }

  async tap(...ids) {
    for (const id of ids) await this.get(id).click();
  }

  async fill(fields) {
    for (const [name, text] of Object.entries(fields)) await this.get(`field-${name}`).fill(text);
  }

  async expectResults(results) {
    for (const [name, text] of Object.entries(results))
      await expect(this.get(`result-${name}`)).toHaveText(text);
  }

  /** Puts a finger on an element, holds it, moves it and lifts it. */
  async touch(target, { dx = 0, dy = 0, holdMs = 0 }) {
    const { x, y, width, height } = await target.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const send = (type, part) =>
      session.send("Input.dispatchTouchEvent", {
        type,
        touchPoints:
          part === undefined
            ? []
            : [{ x: x + width * 0.7 + dx * part, y: y + height / 2 + dy * part }],
      });
    await send("touchStart", 0);
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= 12 && (dx || dy); step++) await send("touchMove", step / 12);
    if (dy) await this.page.waitForTimeout(holdMs);
    await send("touchEnd");
  }

  /** The same with a mouse. */
  async drag(target, { dx = 0, dy = 0, holdMs = 0 }) {
    const { x, y, width, height } = await target.boundingBox();
    const [startX, startY] = [x + width * 0.7, y + height / 2];
    await this.page.mouse.move(startX, startY);
    await this.page.mouse.down();
    await this.page.waitForTimeout(holdMs);
    await this.page.mouse.move(startX + dx, startY + dy, { steps: 12 });
    await this.page.waitForTimeout(holdMs);
    await this.page.mouse.up();
  }

  clipboard() {
    return this.page
      .evaluate(() => navigator.clipboard.readText())
      .then((text) => text.replaceAll("\u00A0", " "));
  }
}

/** Every test also fails on a console error, a failed request or a request to another origin. */
export const test = base.extend({
  app: async ({ page, context, baseURL }, provide) => {
    const problems = [];
    context.on("console", (message) => message.type() === "error" && problems.push(message.text()));
    context.on("weberror", (error) => problems.push(String(error.error())));
    context.on("requestfailed", (request) => problems.push(`failed: ${request.url()}`));
    context.on(
      "request",
      (request) =>
        request.url().startsWith(`${baseURL}/`) ||
        problems.push(`left the origin: ${request.url()}`),
    );
    await provide(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});
