import { expect, test } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";

const MAX_GZIP_BYTES = 830_000;

function bundle() {
  const scripts = readdirSync("dist", { recursive: true }).filter((file) => file.endsWith(".js"));
  return scripts.map((file) => readFileSync(`dist/${file}`, "utf8")).join("");
}

test("the bundle stays within its size budget", () => {
  expect(gzipSync(bundle()).length).toBeLessThan(MAX_GZIP_BYTES);
});

test("the bundle holds the app, and nothing from dev/", () => {
  const code = bundle();
  const texts = [
    "No calculations yet",
    "switched to fail",
    "Leite condensado",
    "Capa de celular",
    "2026-12-01T12",
  ];
  expect(texts.filter((text) => code.includes(text))).toEqual(["No calculations yet"]);
});
