import { createCookingRecipes } from "@/test/builders/cookingRecipes"
import { createRecipeFields } from "@/test/builders/recipe"
import type { Page } from "@playwright/test"
import { testAccessibility } from "./support/accessibility"
import {
  getButton,
  getRecipeCard,
  getScreenTitle,
  getVisibleText,
  openApp,
} from "./support/actions"
import {
  simulateTabSwitch,
  stubVoices,
  watchAudio,
  watchHiddenTabNotifications,
  watchWakeLocks,
} from "./support/cookingDevices"
import { expect, test } from "./support/fixtures"

const recipes = createCookingRecipes()
const [chicken, pie, gravy] = recipes
const PIXELS_PER_POINT = 96 / 72
const LOCAL_VOICE = { voiceURI: "local", localService: true }
const NETWORK_VOICE = { voiceURI: "network", localService: false }

function getPosition(page: Page) {
  return getVisibleText(page, /^\d+ of \d+$/)
}

function getCountdown(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title} timer`))
}

/** Leaves each dish on its second step with that step's timer running, and ends on the gravy. */
async function startDinner(page: Page) {
  for (const { title } of recipes) {
    await getRecipeCard(page, title).click()
    await getButton(page, "Cook").click()
    await getButton(page, "Next").click()
    await getButton(page, /^Start .* timer$/).click()
    if (title === gravy.title) return
    await getButton(page, "Leave Cook Mode").click()
    await getButton(page, "Cook").waitFor()
    await getButton(page, "Back").click()
  }
}

async function swipeHorizontally(page: Page, distance: number) {
  const session = await page.context().newCDPSession(page)
  const xPositions = [-0.5, -0.25, 0, 0.25, 0.5].map((fraction) => 195 + distance * fraction)
  for (const [index, x] of xPositions.entries()) {
    const type = index === 0 ? "touchStart" : "touchMove"
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y: 300 }] })
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
}

test("Cook Mode keeps the screen on through three idle minutes @check-4", async ({ page }) => {
  const countWakeLocks = await watchWakeLocks(page)
  await page.clock.install()
  await openApp(page, { recipes, route: "recipe/recipe-1" })
  await getButton(page, "Cook").click()
  await expect.poll(countWakeLocks).toBe(1)

  await page.clock.fastForward("03:00")
  expect(await countWakeLocks()).toBe(1)
  await expect(getPosition(page)).toHaveText("1 of 5")
  const fontSize = await getVisibleText(page, chicken.steps[0]).evaluate((element) =>
    parseFloat(getComputedStyle(element).fontSize),
  )
  expect(fontSize / PIXELS_PER_POINT).toBeGreaterThanOrEqual(28)
  await getButton(page, "Next").click()
  await expect(getPosition(page)).toHaveText("2 of 5")
})

test("the wake lock is retaken on return and released on leaving", async ({ page }) => {
  const countWakeLocks = await watchWakeLocks(page)
  await openApp(page, { recipes, route: "cook/recipe-1" })
  await expect.poll(countWakeLocks).toBe(1)
  await simulateTabSwitch(page)
  await expect.poll(countWakeLocks).toBe(1)
  await getButton(page, "Leave Cook Mode").click()
  await expect.poll(countWakeLocks).toBe(0)
})

test("three dishes keep their steps and overlapping timers through a reload @cooking", async ({
  page,
}) => {
  const isRinging = await watchAudio(page)
  await page.clock.install()
  await openApp(page, { recipes })
  await startDinner(page)
  await getButton(page, "Switch to Roast Chicken").click()
  await getButton(page, "Next").click()
  await getButton(page, "Ingredients").click()
  await page.getByRole("checkbox", { name: "1 lemon" }).click()
  await page.getByRole("radio", { name: "Double" }).click()
  await getButton(page, "Close").click()

  await page.clock.fastForward("05:00")
  await page.reload()
  await expect(getScreenTitle(page)).toHaveText(chicken.title)
  await expect(getPosition(page)).toHaveText("3 of 5")
  await expect(getCountdown(page, gravy.title)).toHaveAccessibleName(/ [2-4]:\d\d left/)
  await expect(getCountdown(page, pie.title)).toHaveAccessibleName(/ 1[7-9]:\d\d left/)
  await expect(getCountdown(page, chicken.title)).toHaveAccessibleName(/ 1:0[7-9]:\d\d left/)
  await getButton(page, "Ingredients").click()
  await expect(page.getByRole("checkbox", { name: "2 lemons" })).toBeChecked()

  await page.clock.fastForward("05:00")
  await expect(page.getByRole("alert")).toHaveText("Time's up: Gravy")
  await expect.poll(isRinging).toBe(true)
  await getButton(page, "One more minute").click()
  await expect.poll(isRinging).toBe(false)

  await page.clock.fastForward("15:00")
  await expect(page.getByRole("alert")).toHaveText([/Apple Pie/, /Gravy/])
  await getButton(page.getByRole("group", { name: gravy.title }), "Stop").click()
  await expect.poll(isRinging).toBe(true)
  await getButton(page, "Stop").click()
  await expect.poll(isRinging).toBe(false)

  await getButton(page, "Switch to Gravy").click()
  await getButton(page, "Finish").click()
  await expect(getScreenTitle(page)).toHaveText(chicken.title)
  await getButton(page, "Leave Cook Mode").click()
  await expect(getButton(page, /^Carry on/)).toHaveText([/Chicken.*3 of 5/, /Pie.*2 of 3/])
  await expect(getCountdown(page, chicken.title)).toBeVisible()
})

test("the step and both buttons have room beside three timers at the largest text @cooking", async ({
  page,
}) => {
  await openApp(page, { recipes })
  await startDinner(page)
  await openApp(page, { settings: { textSize: "largest" }, route: "cook/recipe-1" })
  await expect(getButton(page, / left$/)).toHaveCount(3)
  for (const element of [
    getVisibleText(page, chicken.steps[1]),
    getButton(page, "Back"),
    getButton(page, "Next"),
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 })
  }
})

test("a timer that is cancelled in one tab goes from the other", async ({ page, context }) => {
  await openApp(page, { recipes, route: "cook/recipe-3" })
  await getButton(page, "Next").click()
  await getButton(page, "Start 10 minute timer").click()
  const otherTab = await context.newPage()
  await openApp(otherTab)
  await getCountdown(otherTab, gravy.title).click()
  await getButton(otherTab, "Turn off").click()
  await expect(getButton(page, "Start 10 minute timer")).toBeVisible()
})

test("a timer that ends in a hidden tab shows a notification", async ({ page }) => {
  const listNotificationTitles = await watchHiddenTabNotifications(page)
  await page.clock.install()
  await openApp(page, { recipes, route: "cook/recipe-3" })
  await getButton(page, "Next").click()
  await getButton(page, "Start 10 minute timer").click()
  await page.clock.fastForward("10:00")
  await expect.poll(listNotificationTitles).toEqual(["Time's up: Gravy"])
})

test("arrow keys change the step, and never finish the dish @desktop", async ({ page }) => {
  await openApp(page, { recipes, route: "cook/recipe-3" })
  await page.keyboard.press("ArrowRight")
  await expect(getPosition(page)).toHaveText("2 of 2")
  await page.keyboard.press("ArrowRight")
  await page.keyboard.press("ArrowLeft")
  await expect(getPosition(page)).toHaveText("1 of 2")
})

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true })

  test("a swipe changes the step", async ({ page }) => {
    await openApp(page, { recipes, route: "cook/recipe-1" })
    await swipeHorizontally(page, -200)
    await expect(getPosition(page)).toHaveText("2 of 5")
    await swipeHorizontally(page, 200)
    await expect(getPosition(page)).toHaveText("1 of 5")
  })
})

test("a button scrolls a long step down to its timer", async ({ page }) => {
  await openApp(page, { recipes, route: "cook/recipe-1" })
  await getButton(page, "Next").dblclick()
  const timerButton = getButton(page, "Start 20 minute timer")
  await getButton(page, "More below").waitFor()
  await expect(timerButton).not.toBeInViewport()
  await expect(async () => {
    if (await getButton(page, "More below").isVisible())
      await getButton(page, "More below").click({ timeout: 2000 })
    await expect(timerButton).toBeInViewport({ timeout: 1000 })
  }).toPass()
})

test("Read aloud uses the local voice, and carries on at Next", async ({ page }) => {
  const listUtterances = await stubVoices(page, [NETWORK_VOICE, LOCAL_VOICE])
  await openApp(page, { recipes, route: "cook/recipe-3" })
  await getButton(page, "Read aloud").click()
  await getButton(page, "Next").click()
  await expect.poll(listUtterances).toEqual(gravy.steps.map((step) => ["local", step]))
})

test("Metric shows its amounts and temperatures beside the original", async ({ page }) => {
  await openApp(page, {
    recipes,
    settings: { measurementSystem: "metric" },
    route: "cook/recipe-1",
  })
  await expect(getVisibleText(page, "Heat the oven to 400°F (200°C).")).toBeVisible()
  await expect(getVisibleText(page, "2 tbsp butter (30 g)")).toBeVisible()
})

testAccessibility("Cook Mode", async ({ page, settings, checkState }) => {
  const pages = [{ id: "page-1", imageRef: `${"0".repeat(32)}.jpg`, ocrText: "" }]
  const imageOnlyRecipe = createRecipeFields(
    { title: "Scones", ingredients: [], steps: [] },
    { pages },
  )
  await stubVoices(page, [LOCAL_VOICE])
  await page.clock.install()
  await openApp(page, {
    recipes: [...recipes, imageOnlyRecipe],
    settings: { ...settings, measurementSystem: "metric" },
    route: "cook/recipe-1",
  })
  await getVisibleText(page, "(30 g)").waitFor()
  await checkState("cooking-step")
  await getButton(page, "Ingredients").click()
  await page.getByRole("radio", { name: "Double" }).click()
  await page.getByRole("checkbox", { name: "2 chickens" }).click()
  await checkState("cooking-ingredients")

  for (const recipeNumber of [1, 3, 2]) {
    await openApp(page, { route: `cook/recipe-${recipeNumber}` })
    await getButton(page, "Next").click()
    await getButton(page, /^Start .* timer$/).press("Enter")
    await getVisibleText(page, /timer is on/).waitFor()
  }
  await getButton(page, "Switch to Roast Chicken").click()
  await checkState("cooking-dinner")
  await getCountdown(page, gravy.title).click()
  await checkState("cooking-timers")
  await getButton(page, "Close").click()
  await page.clock.fastForward("12:00")
  await getButton(page, "Stop").waitFor()
  await checkState("cooking-ringing")
  await getButton(page, "Stop").click()
  await getButton(page, "Leave Cook Mode").click()
  await checkState("cooking-resume")
  await openApp(page, { route: "cook/recipe-4" })
  await checkState("cooking-picture")
})
