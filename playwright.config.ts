import { defineConfig } from "@playwright/test";
import which from "which";

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  outputDir: ".output/playwright",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    hasTouch: true,
    actionTimeout: 15_000,
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  webServer: {
    command: `sirv dist --host 127.0.0.1 --port ${port} --quiet`,
    url: `http://127.0.0.1:${port}`,
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    { name: "bench", testDir: "scripts/bench", testMatch: "bench.ts", timeout: 0 },
    { name: "icons", testDir: "scripts", testMatch: "icons.ts" },
    { name: "screenshots", testDir: "scripts", testMatch: "screenshots.ts" },
  ],
});
