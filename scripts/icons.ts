// Draws the app's mark, a leaf whose vein is a rising line, into assets/ and the web page.
import { test } from "@playwright/test";
import { readFileSync, writeFileSync } from "node:fs";

import { colorsByScheme } from "../src/theme/tokens/roles";

const { light, dark } = colorsByScheme;

const ICONS = [
  { file: "icon", size: 1024, ink: light.onAccent, scale: 0.74, ground: light.accent },
  { file: "favicon", size: 48, ink: light.onAccent, scale: 0.86, ground: light.accent, corner: 22 },
  // Launchers crop an adaptive icon to as little as its middle 61%.
  { file: "adaptive-icon", size: 1024, ink: light.onAccent, scale: 0.5 },
  { file: "splash", size: 512, ink: light.accent, scale: 0.7 },
  { file: "splash-dark", size: 512, ink: dark.accent, scale: 0.7 },
];

function embedInPage(png) {
  const html = readFileSync("public/index.html", "utf8");
  writeFileSync(
    "public/index.html",
    html.replace(/base64,[^"]*/, `base64,${png.toString("base64")}`),
  );
}

for (const { file, size, ink, scale, ground = "none", corner = 0 } of ICONS) {
  test(file, async ({ page }) => {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0">
        <svg viewBox="0 0 100 100" style="display: block">
          <mask id="vein">
            <rect width="100" height="100" fill="white" />
            <path d="M27 68 L42 50 L52 57 L70 33 M57 32 L71 31 L73 45" fill="none" stroke="black"
              stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round" />
          </mask>
          <rect width="100" height="100" rx="${corner}" fill="${ground}" />
          <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${ink}">
            <path d="M14 86 C4 40 30 10 90 10 C92 68 62 96 14 86 Z" mask="url(#vein)" />
            <path d="M20 80 L8 92" stroke="${ink}" stroke-width="6" stroke-linecap="round" />
          </g>
        </svg>
      </body>`);
    const png = await page.screenshot({ omitBackground: true });
    if (file === "favicon") embedInPage(png);
    else writeFileSync(`assets/${file}.png`, png);
  });
}
