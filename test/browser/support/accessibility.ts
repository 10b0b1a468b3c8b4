import type { DevSite } from "@/dev/serveDevBuild"
import type { Settings } from "@/stores/settingsStore"
import AxeBuilder from "@axe-core/playwright"
import type { Page } from "@playwright/test"
import path from "node:path"
import { expect, test } from "./fixtures"

const CHECKED_LAYOUTS = [
  { name: "landscape", width: 844, height: 390, textSize: "standard", schemes: ["dark", "light"] },
  { name: "320-largest", width: 320, height: 640, textSize: "largest", schemes: ["light"] },
] as const

const SCREENSHOT_LAYOUTS = [
  { name: "390", width: 390, height: 844, textSize: "standard", schemes: ["dark", "light"] },
  { name: "390-largest", width: 390, height: 844, textSize: "largest", schemes: ["light"] },
  { name: "820", width: 820, height: 1180, textSize: "standard", schemes: ["dark", "light"] },
  { name: "1280", width: 1280, height: 800, textSize: "standard", schemes: ["dark", "light"] },
] as const

/** With this variable set, the tests save a screenshot of each state instead of running axe. */
const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY

interface TourContext {
  page: Page
  site: DevSite
  /** Pass these to `openApp`. */
  settings: Partial<Settings>
  checkState(stateName: string): Promise<void>
}

/** Visible text that extends past the sides of the viewport or of its own element. */
function findClippedText(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll("[dir=auto]:not(input, textarea, [aria-hidden=true] *)")]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect()
        return left < -1 || right > innerWidth + 1 || element.scrollWidth > element.clientWidth + 2
      })
      .map((element) => element.textContent),
  )
}

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, rules: { "color-contrast-enhanced": { enabled: true } } })
    .analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))
}

/** Runs `tour` in each layout. It calls `checkState` on every screen and dialog that it opens. */
export function testAccessibility(title: string, tour: (context: TourContext) => Promise<void>) {
  for (const layout of screenshotDirectory ? SCREENSHOT_LAYOUTS : CHECKED_LAYOUTS) {
    test(`${title} (${layout.name}) @a11y`, async ({ page, site }) => {
      async function checkState(stateName: string) {
        await page.evaluate(() =>
          Promise.all(document.getAnimations().map((animation) => animation.finished)),
        )
        for (const colorScheme of layout.schemes) {
          await page.emulateMedia({ colorScheme })
          await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme)
          if (screenshotDirectory) {
            await page.mouse.move(0, 0)
            const fileName = `${layout.name}-${colorScheme}-${stateName}.png`
            await page.screenshot({ path: path.join(screenshotDirectory, fileName) })
          } else {
            expect.soft(await findAxeViolations(page), `${stateName}, ${colorScheme}`).toEqual([])
          }
        }
        expect.soft(await findClippedText(page), `${stateName}, clipped text`).toEqual([])
      }

      await page.setViewportSize({ width: layout.width, height: layout.height })
      await tour({ page, site, settings: { textSize: layout.textSize }, checkState })
    })
  }
}
