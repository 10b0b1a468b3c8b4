import { CARDS } from "@/test/builders/scanCards"
import { testAccessibility } from "./support/accessibility"
import {
  getButton,
  getField,
  getScreenTitle,
  getVisibleText,
  openApp,
  startAdding,
} from "./support/actions"
import { installFakeCamera, showCardToCamera } from "./support/fakeCamera"
import { expect, test } from "./support/fixtures"
import { RECOGNITION_WAIT, renderCard, seedScan, sendFileEvent } from "./support/scanActions"

installFakeCamera()

test("a region of a photographed card is copied while offline @check-5", async ({
  page,
  context,
}) => {
  await showCardToCamera(page, CARDS.scones)
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await openApp(page)
  await startAdding(page, "From a Photo")
  await getButton(page, "Open the camera").click()
  await getButton(page, "Take the picture").click()
  await getButton(page, /2 cups flour/).waitFor(RECOGNITION_WAIT)

  await context.setOffline(true)
  await getButton(page, /2 cups flour/).click()
  await getButton(page, "Copy").click()
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("2 cups flour\n½ cup grated cheese")
})

test("a dropped blank page says No text found, and Retake opens the camera", async ({ page }) => {
  await showCardToCamera(page, CARDS.scones)
  await openApp(page, { route: "photo" })
  await getButton(page, "Open the camera").waitFor()
  await sendFileEvent(page, "drop", await renderCard(page, CARDS.blank))
  await expect(getVisibleText(page, "No text found")).toBeVisible(RECOGNITION_WAIT)
  await getButton(page, "Retake").click()
  await expect(getButton(page, "Take the picture")).toBeEnabled()
})

test("a pasted picture does not replace the photo without asking", async ({ page }) => {
  await seedScan(page, "photo", [CARDS.scones])
  await openApp(page, { route: "photo" })
  await getField(page, "Title").waitFor()
  await sendFileEvent(page, "paste", await renderCard(page, CARDS.soup))
  await getButton(page, "Keep it").click()
  await expect(getField(page, "Title")).toHaveValue("Cheese Scones")
})

test("a region that is sent to a field arrives in the Editor", async ({ page }) => {
  await seedScan(page, "photo", [CARDS.scones])
  await openApp(page, { route: "photo" })
  await getButton(page, /^Mix everything/).click()
  await getButton(page, "Notes").click()
  await getButton(page, "Use this recipe").click()
  await expect(getField(page, "Notes")).toHaveValue(/^Mix everything into a soft dough/)
})

test("each recipe of a page is offered in turn", async ({ page }) => {
  await seedScan(page, "photo", [CARDS.twoRecipes])
  await openApp(page, { route: "photo" })
  await page.getByRole("radio", { name: "Carrot Soup" }).click()
  await getButton(page, "Use this recipe").click()
  await getButton(page, "Save").click()
  await expect(getScreenTitle(page)).toHaveText("From a Photo")
  await expect(getField(page, "Title")).toHaveValue("Cheese Scones")
})

test("text regions turn with the photo", async ({ page }) => {
  await seedScan(page, "photo", [CARDS.scones])
  await openApp(page, { route: "photo" })
  await getButton(page, "Rotate").click()
  await expect(async () => {
    const { width, height } = (await getButton(page, "Cheese Scones").boundingBox())!
    expect(height).toBeGreaterThan(width)
  }).toPass()
})

testAccessibility("Photo Capture", async ({ page, settings, checkState }) => {
  await showCardToCamera(page, CARDS.scones)
  await page.context().clearPermissions()
  await seedScan(page, "photo", [CARDS.twoRecipes])
  await openApp(page, { settings, route: "photo" })
  await getButton(page, /2 cups flour/).waitFor()
  await checkState("photo-result")
  await getButton(page, /2 cups flour/).click()
  await checkState("photo-region")
  await getButton(page, "Cancel").click()
  await getButton(page, "New photo").click()
  await getButton(page, "Discard the photo").click()
  await getButton(page, "Open the camera").waitFor()
  await checkState("photo-start")
  await getButton(page, "Open the camera").click()
  await getVisibleText(page, "The camera is switched off").waitFor()
  await expect(getButton(page, "Choose from library")).toBeVisible()
  await checkState("photo-denied")
  await seedScan(page, "photo", [CARDS.blank])
  await openApp(page, { route: "photo" })
  await getButton(page, "Retake").waitFor()
  await checkState("photo-blank")
})
