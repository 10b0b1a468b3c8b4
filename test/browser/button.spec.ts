import { getButton, getField, getRecipeCard, getScreenTitle, openTab } from "./support/actions"
import {
  clickButtonAt,
  clickClosingButton,
  expect,
  expectSaved,
  listDriveRecipes,
  test,
  waitForNewPage,
} from "./support/buttonFixtures"
import { chooseAccount, turnOnSync } from "./support/syncActions"

test.describe("with Drive @button", () => {
  test.beforeEach(({ devButton }) => devButton.connectDrive())

  test("one click saves the recipe and its picture, and sync brings them into the app", async ({
    devButton,
    sampleSite,
    site,
  }) => {
    const popup = await clickButtonAt(devButton, `${sampleSite.origin}/recipe?utm_source=mail`)
    await expectSaved(popup)
    await expect(popup.getByRole("heading", { name: "Plum Crumble" })).toBeVisible()
    await expect(popup.getByRole("img", { name: "The recipe's picture" })).toBeVisible()
    expect(listDriveRecipes(site)).toMatchObject([
      { sourceType: "web", sourceUrl: `${sampleSite.origin}/recipe`, needsReview: false },
    ])

    const app = await devButton.openTab(site.appOrigin)
    await turnOnSync(app)
    await openTab(app, "All Recipes")
    await expect(getRecipeCard(app, "Plum Crumble").locator("img[src^='blob:']")).toBeAttached()
  })

  test("clicking twice makes one recipe", async ({ devButton, sampleSite, site }) => {
    const tab = await devButton.openTab(`${sampleSite.origin}/recipe`)
    await devButton.clickButton(tab)
    await expectSaved(await devButton.clickButton(tab))
    const popup = await devButton.clickButton(tab)
    await expect(popup.getByText("it has not been added twice")).toBeVisible()
    expect(listDriveRecipes(site)).toHaveLength(1)
  })

  test("a clip made offline waits, and is sent after the popup has closed", async ({
    devButton,
    sampleSite,
    site,
  }) => {
    const { settingsPage } = devButton
    const getBadgeText = () => settingsPage.evaluate(() => chrome.action.getBadgeText({}))
    const tab = await devButton.openTab(`${sampleSite.origin}/recipe`)
    await devButton.context.setOffline(true)
    const popup = await devButton.clickButton(tab)
    await expect(getScreenTitle(popup)).toHaveText("Waiting to be saved")
    await expect.poll(getBadgeText).toBe("1")
    await popup.close()

    await devButton.context.setOffline(false)
    await settingsPage.evaluate(async () => {
      const [retryAlarm] = await chrome.alarms.getAll()
      await chrome.alarms.create(retryAlarm.name, { when: Date.now() })
    })
    await expect.poll(getBadgeText).toBe("")
    const app = await devButton.openTab(site.appOrigin)
    await turnOnSync(app)
    await openTab(app, "All Recipes")
    await expect(getRecipeCard(app, "Plum Crumble")).toHaveCount(1)
  })

  test("an expired token is renewed without a click", async ({ devButton, sampleSite, site }) => {
    site.drive.login.grantsByToken.clear()
    site.drive.login.issueToken()
    await expectSaved(await clickButtonAt(devButton, `${sampleSite.origin}/recipe`))
  })

  test("a clip waits for Reconnect where renewal fails", async ({
    devButton,
    sampleSite,
    site,
  }) => {
    site.drive.login.grantsByToken.clear()
    const popup = await clickButtonAt(devButton, `${sampleSite.origin}/recipe`)
    await expect(getScreenTitle(popup)).toHaveText("Waiting to be saved")
    const reconnect = () => clickClosingButton(popup, "Reconnect")
    await chooseAccount(await waitForNewPage(devButton, "/oauth2/", reconnect))
    await expect.poll(() => listDriveRecipes(site)).toMatchObject([{ title: "Plum Crumble" }])
  })

  test("a recipe guessed from the page's text is flagged", async ({
    devButton,
    sampleSite,
    site,
  }) => {
    const popup = await clickButtonAt(devButton, `${sampleSite.origin}/unstructured`)
    await expectSaved(popup)
    await expect(popup.getByText("Check this")).toBeVisible()
    expect(listDriveRecipes(site)).toMatchObject([{ title: "Plum Crumble", needsReview: true }])
  })

  for (const { choice, notes } of [
    { choice: "Save the selected text", notes: "The best plums come from the top of the tree." },
    { choice: "Save only the link", notes: "" },
  ]) {
    test(`a page with no recipe offers "${choice}"`, async ({ devButton, sampleSite, site }) => {
      const sourceUrl = `${sampleSite.origin}/article`
      const tab = await devButton.openTab(sourceUrl)
      await tab.locator("p").selectText()
      const popup = await devButton.clickButton(tab)
      await expect(getScreenTitle(popup)).toHaveText("No recipe on this page")
      await getButton(popup, choice).click()
      await expectSaved(popup)
      expect(listDriveRecipes(site)).toMatchObject([
        { title: "A Walk in the Orchard", notes, sourceUrl },
      ])
    })
  }
})

test.describe("without Drive @button", () => {
  test("one click opens the app with the recipe ready to add", async ({
    devButton,
    sampleSite,
    site,
  }) => {
    const app = await waitForNewPage(devButton, site.appOrigin, () =>
      clickButtonAt(devButton, `${sampleSite.origin}/recipe`),
    )
    await expect(getScreenTitle(app)).toHaveText("Import Preview")
    expect(new URL(app.url()).hash).toBe("")
    await getButton(app, "Add all").click()
    await expect(app.getByText("1 recipe added")).toBeVisible()
    await openTab(app, "All Recipes")
    await expect(getRecipeCard(app, "Plum Crumble").locator("img[src^='blob:']")).toBeAttached()
  })

  test("an unconfigured build keeps a clip until it is connected on the app's page", async ({
    releaseButton,
    releaseAppUrl,
    sampleSite,
  }) => {
    const waitingPopup = await clickButtonAt(releaseButton, `${sampleSite.origin}/recipe`)
    await expect(getScreenTitle(waitingPopup)).toHaveText("Waiting to be saved")

    const popup = await clickButtonAt(releaseButton, releaseAppUrl)
    const app = await waitForNewPage(releaseButton, releaseAppUrl, () =>
      clickClosingButton(popup, "Connect to this page"),
    )
    await expect(app.getByRole("checkbox", { name: "Plum Crumble" })).toBeChecked()
  })

  test("a video's link and description go to Video Import", async ({ devButton, site }) => {
    const videoDetails = {
      videoId: "abcdefghijk",
      title: "Drop Scones",
      shortDescription:
        "Ingredients\n1 cup flour\n1 egg\n½ cup milk\n\nMethod\nWhisk everything.\nFry spoonfuls until golden.",
    }
    const videoUrl = `https://www.youtube.com/watch?v=${videoDetails.videoId}`
    await devButton.context.route(videoUrl, (route) =>
      route.fulfill({
        contentType: "text/html; charset=utf-8",
        body: `<script>var ytInitialPlayerResponse = ${JSON.stringify({ videoDetails })};</script>`,
      }),
    )
    const app = await waitForNewPage(devButton, site.appOrigin, () =>
      clickButtonAt(devButton, videoUrl),
    )
    await expect(getField(app, "Title")).toHaveValue("Drop Scones")
    await expect(getField(app, "Ingredient 3")).toHaveValue("½ cup milk")
  })
})

test.describe("a forged address @button", () => {
  test("cannot make the app fetch a page that is not a video", async ({ page, sampleSite }) => {
    await page.goto(`./#${new URLSearchParams({ video: `${sampleSite.origin}/recipe` })}`)
    await expect(page.getByText("That video could not be opened")).toBeVisible()
    expect(sampleSite.requests).toEqual([])
  })

  test("needs a tap before the links in a description are fetched", async ({
    page,
    sampleSite,
  }) => {
    const video = "https://youtu.be/abcdefghijk"
    const description = `Full recipe: ${sampleSite.publicOrigin}/recipe`
    await page.goto(`./#${new URLSearchParams({ video, description })}`)
    await expect(getButton(page, "Read the recipe")).toBeVisible()
    await getButton(page, "Cancel").click()
    await expect(page).toHaveURL("./")
  })
})
