// Regenerates assets/drawings/ and assets/icons/. Run with `npx tsx scripts/drawings/index.ts`.
import { launchChromium } from "../support/chromium"
import { BAKING_COVERS } from "./bakingCovers"
import { ILLUSTRATIONS } from "./illustrations"
import { LOGO, SMALL_LOGO } from "./logo"
import { MEAL_COVERS } from "./mealCovers"
import { PAGE } from "./palette"
import { renderCrayon, renderFlat, renderSilhouette } from "./renderSvg"
import { type ImageDefinition, writeImage } from "./writeImage"

const TILT_DEGREES = 9
const CLOCKWISE_DRAWINGS = new Set([
  "cake",
  "salad",
  "preserves",
  "drink",
  "fish",
  "basket",
  "envelope",
])

function listDrawings(): ImageDefinition[] {
  return Object.entries({ ...MEAL_COVERS, ...BAKING_COVERS, ...ILLUSTRATIONS }).map(
    ([name, shapes]) => ({
      filePath: `drawings/${name}.webp`,
      markup: renderCrayon(shapes, CLOCKWISE_DRAWINGS.has(name) ? TILT_DEGREES : -TILT_DEGREES),
      size: 480,
      scale: 0.96,
    }),
  )
}

function listIcons(): ImageDefinition[] {
  const crayon = renderCrayon(LOGO, -TILT_DEGREES)
  const flat = renderFlat(SMALL_LOGO)
  const silhouette = renderSilhouette(SMALL_LOGO)
  // Safe zones are centered circles: 61% of the width for Android, 80% for a maskable web icon.
  return [
    { filePath: "icons/icon.png", markup: crayon, size: 1024, scale: 0.86, background: PAGE },
    { filePath: "icons/adaptive-foreground.png", markup: crayon, size: 1024, scale: 0.57 },
    { filePath: "icons/adaptive-monochrome.png", markup: silhouette, size: 1024, scale: 0.52 },
    { filePath: "icons/splash.png", markup: crayon, size: 768, scale: 0.92 },
    { filePath: "icons/web-192.png", markup: crayon, size: 192, scale: 0.9, background: PAGE },
    { filePath: "icons/web-512.png", markup: crayon, size: 512, scale: 0.9, background: PAGE },
    {
      filePath: "icons/web-maskable-512.png",
      markup: crayon,
      size: 512,
      scale: 0.74,
      background: PAGE,
    },
    { filePath: "icons/notification.png", markup: silhouette, size: 96, scale: 0.96 },
    { filePath: "icons/favicon.png", markup: flat, size: 48, scale: 1 },
    ...[16, 32, 48, 128].map((size) => ({
      filePath: `icons/extension-${size}.png`,
      markup: flat,
      size,
      scale: 1,
    })),
  ]
}

async function writeAssets(): Promise<void> {
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    for (const definition of [...listDrawings(), ...listIcons()]) await writeImage(page, definition)
  } finally {
    await browser.close()
  }
}

void writeAssets()
