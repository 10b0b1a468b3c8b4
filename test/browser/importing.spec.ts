import { startLoopbackServer } from "@/scripts/support/loopbackServer"
import { WEB_BUILD_DIRECTORY } from "@/scripts/support/paths"
import { startStaticServer } from "@/scripts/support/staticServer"
import { createRecipeFields } from "@/test/builders/recipe"
import { LOAF_TEXT, PAGE_URL, createRecipePage } from "@/test/builders/webContent"
import { withholdResponse } from "@/test/fakes/fakeWeb"
import { testAccessibility } from "./support/accessibility"
import {
  getButton,
  getField,
  getRecipeCard,
  getScreenTitle,
  getVisibleText,
  openApp,
  startAdding,
} from "./support/actions"
import { IMAGE_BYTES, connectFakeWeb, submitLink } from "./support/fakeWeb"
import { expect, test as base } from "./support/fixtures"

const test = base.extend<{ recipeUrl: string }>({
  /** A recipe page with an image, on a loopback site that sends no CORS headers. */
  recipeUrl: async ({}, provide) => {
    const server = await startLoopbackServer((request, response) =>
      response.end(
        request.url === "/loaf.png" ? IMAGE_BYTES : createRecipePage({ image: "/loaf.png" }),
      ),
    )
    await provide(`${server.origin}/loaf`)
    await server.close()
  },
})

test("a recipe from a pasted link is saved, found after a restart and scaled", async ({
  page,
  context,
  recipeUrl,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await openApp(page)
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Try ${recipeUrl}!`)
  await startAdding(page, "From a Web link")
  await getButton(page, "Paste").click()
  await expect(getField(page, "Link")).not.toBeEmpty()
  await getButton(page, "Get the recipe").click()
  await getButton(page, "Save").click()
  await expect(getScreenTitle(page)).toHaveText("Lemon Loaf")

  await openApp(page)
  await page.getByRole("searchbox").fill("lemon")
  await expect(getRecipeCard(page, "Lemon Loaf").locator("img[src^='blob:']")).toBeVisible()
  await getRecipeCard(page, "Lemon Loaf").click()
  await getButton(page, "More servings").click()
  await getButton(page, "More servings").click()
  await expect(page.getByRole("checkbox", { name: "3 cups flour" })).toBeVisible()
})

test("a refusal opens the Editor with the reason and the link", async ({ page, site }) => {
  const web = await connectFakeWeb(page, site)
  web.serve({ [PAGE_URL]: 403 })
  await openApp(page, { route: "from-a-video-link" })
  await submitLink(page, `${PAGE_URL}?utm_source=mail`)
  await expect(getVisibleText(page, "That website doesn't let apps read its pages.")).toBeVisible()
  await expect(getField(page, "Link to the original")).toHaveValue(PAGE_URL)
})

test("after a failed import, a pasted recipe keeps the link", async ({ page, site }) => {
  await connectFakeWeb(page, site)
  await openApp(page, { route: "from-a-web-link" })
  await submitLink(page, PAGE_URL)
  await getButton(page, "Paste a whole recipe").click()
  await getField(page, "Recipe text").fill(LOAF_TEXT)
  await getButton(page, "Read the recipe").click()
  await expect(getField(page, "Link to the original")).toHaveValue(PAGE_URL)
})

test("Cancel returns to the form with the link", async ({ page, site }) => {
  const web = await connectFakeWeb(page, site)
  web.serve({ [PAGE_URL]: withholdResponse })
  await openApp(page, { route: "from-a-web-link" })
  await submitLink(page, PAGE_URL)
  await getButton(page, "Cancel").click()
  await expect(getField(page, "Link")).toHaveValue(PAGE_URL)
})

test("a link that is already in the box opens its recipe", async ({ page }) => {
  await openApp(page, {
    recipes: [createRecipeFields({ sourceUrl: PAGE_URL })],
    route: "from-a-web-link",
  })
  await submitLink(page, "www.bakes.example/lemon-loaf/")
  await getButton(page, "Open it").click()
  await expect(getScreenTitle(page)).toHaveText("Lemon Loaf")
})

test("a pasted recipe fills the Editor", async ({ page }) => {
  await openApp(page)
  await startAdding(page, "Type it in")
  await getButton(page, "Paste a whole recipe").click()
  await getField(page, "Recipe text").fill(`Lemon Loaf\n\n${LOAF_TEXT}`)
  await getButton(page, "Read the recipe").click()
  await expect(getField(page, "Title")).toHaveValue("Lemon Loaf")
  await expect(getField(page, "Step 2")).toHaveValue("Bake for 50 minutes.")
})

test("where CORS blocks the production app, pasted text keeps the link over a reload", async ({
  page,
  recipeUrl,
}) => {
  const app = await startStaticServer(WEB_BUILD_DIRECTORY)
  page.once("close", app.close)
  await page.goto(`${app.origin}/?/from-a-web-link`)
  await submitLink(page, recipeUrl)
  await expect(getButton(page, "See the browser button in Settings")).toBeVisible()
  await getButton(page, "Paste the recipe").click()
  await expect(getVisibleText(page, "The link is kept")).toBeVisible()

  await page.reload()
  await expect(getVisibleText(page, "The link is kept")).toBeVisible()
  await getField(page, "Recipe text").fill(LOAF_TEXT)
  await getButton(page, "Read the recipe").click()
  await expect(getField(page, "Link to the original")).toHaveValue(recipeUrl)
})

testAccessibility("importing from a page or text", async ({ page, settings, checkState }) => {
  const recipes = [createRecipeFields({ sourceUrl: PAGE_URL })]
  await openApp(page, { recipes, settings, route: "from-a-web-link" })
  await submitLink(page, "scones")
  await checkState("importing-invalid-link")
  await submitLink(page, PAGE_URL)
  await getButton(page, "Open it").waitFor()
  await checkState("importing-duplicate")

  await openApp(page, { route: "paste-a-recipe" })
  await getField(page, "Recipe text").fill(LOAF_TEXT)
  await checkState("importing-paste")
})
