import AxeBuilder from "@axe-core/playwright"
import type { Page } from "@playwright/test"
import path from "node:path"
import { testAccessibility } from "./support/accessibility"
import { getButton, openApp } from "./support/actions"
import { clickButtonAt, expect, test } from "./support/buttonFixtures"

/** Waits for `text`, then runs axe in light and dark. With SCREENSHOT_DIRECTORY it saves pictures. */
async function checkPopup(popup: Page, stateName: string, text: string) {
  await popup.getByText(text).waitFor()
  for (const colorScheme of ["light", "dark"] as const) {
    await popup.emulateMedia({ colorScheme })
    const { violations } = await new AxeBuilder({ page: popup })
      .setLegacyMode()
      .options({ rules: { "color-contrast-enhanced": { enabled: true } } })
      .analyze()
    expect
      .soft(
        violations.map(({ id }) => id),
        `${stateName}, ${colorScheme}`,
      )
      .toEqual([])
    const directory = process.env.SCREENSHOT_DIRECTORY
    if (!directory) continue
    await popup.screenshot({ path: path.join(directory, `popup-${colorScheme}-${stateName}.png`) })
  }
}

test("the popup's states @button @a11y", async ({ devButton, sampleSite, site }) => {
  const clickAt = (route: string) => clickButtonAt(devButton, sampleSite.publicOrigin + route)
  await checkPopup(devButton.settingsPage, "settings-page", "Connect Google Drive")
  await devButton.connectDrive()
  await checkPopup(await clickAt("/recipe"), "saved", "Saved to your Recipe Box")
  await checkPopup(await clickAt("/unstructured"), "repeated", "Save it again")

  const article = await devButton.openTab(`${sampleSite.publicOrigin}/article`)
  await article.locator("p").selectText()
  await checkPopup(await devButton.clickButton(article), "no-recipe", "No recipe on this page")
  await checkPopup(
    await clickButtonAt(devButton, "chrome://version/"),
    "unreadable",
    "can't be read",
  )
  await checkPopup(await clickButtonAt(devButton, site.appOrigin), "settings", "Button settings")

  site.drive.login.grantsByToken.clear()
  const title = "Slow-Roasted Plum and Almond Crumble with Proper Custard for a Crowd"
  await checkPopup(await clickAt(`/recipe?title=${title}`), "waiting", "Reconnect")
})

testAccessibility("the steps for adding the button", async ({ page, settings, checkState }) => {
  await openApp(page, { settings, route: "settings" })
  await getButton(page, "How to add the button").click()
  await getButton(page, "Hide the steps").evaluate((button) => button.scrollIntoView())
  await checkState("extension-steps")
})
