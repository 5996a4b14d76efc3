// Renders the app icon, adaptive icon, splash image and favicon from assets/icon.svg.
import fs from "node:fs";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "./chromium.cjs";

const OUTPUTS = [
  { name: "icon", size: 1024, viewBox: "0 0 1024 1024", radius: "0" },
  // Android masks an adaptive icon to its central two thirds.
  { name: "adaptive-icon", size: 1024, viewBox: "-256 -256 1536 1536", radius: "0" },
  { name: "splash", size: 512, viewBox: "0 0 1024 1024", radius: "50%" },
  { name: "favicon", size: 64, viewBox: "112 100 800 800", radius: "22%" },
];

const source = fs.readFileSync("assets/icon.svg", "utf8");
const browser = await chromium.launch(getLaunchOptions());
for (const { name, size, viewBox, radius } of OUTPUTS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const svg = source.replace(/viewBox="[^"]+"/, `viewBox="${viewBox}"`);
  await page.setContent(
    `<style>body{margin:0}svg{display:block;border-radius:${radius}}</style>${svg}`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
