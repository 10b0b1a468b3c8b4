import { system } from "@/services/expo/system"
import { createRecordRepository } from "@/services/records/recordRepository"
import { createCookingRecipes } from "@/test/builders/cookingRecipes"
import { createRecipeFields } from "@/test/builders/recipe"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { createAudioPlayer } from "expo-audio"
import { impactAsync } from "expo-haptics"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { getAvailableVoicesAsync, speak } from "expo-speech"
import { Vibration } from "react-native"
import PagerView from "react-native-pager-view"
import { pressButton, pressControl, renderApp, restartApp } from "./support/renderApp"

const recipes = createCookingRecipes()
const [chicken, pie, gravy] = recipes
let currentTime = Date.parse("2027-02-01T18:00:00Z")

beforeEach(() => jest.clearAllMocks())

function advanceMinutes(minutes: number) {
  currentTime += minutes * 60_000
}

async function startCooking(title: string) {
  await pressButton(title)
  await pressButton("Cook")
  await screen.findByRole("button", { name: "Leave Cook Mode" })
}

async function renderCookMode(title: string, storedRecipes = recipes) {
  const services = await renderApp({
    recipes: storedRecipes,
    services: { system: { ...system, getTime: () => currentTime } },
  })
  await startCooking(title)
  return services
}

async function returnToList() {
  await pressButton("Leave Cook Mode")
  await pressButton("Back")
}

async function emitPageSelected(position: number) {
  const pager = screen.UNSAFE_getByType(PagerView)
  await act(async () => fireEvent(pager, "pageSelected", { nativeEvent: { position } }))
}

test("Cook Mode keeps the screen on through three idle minutes (check 4)", async () => {
  await renderCookMode(chicken.title)
  advanceMinutes(3)
  expect(screen.getByText("1 of 5")).toBeOnTheScreen()
  await pressButton("Next")
  expect(screen.getByText("2 of 5")).toBeOnTheScreen()
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1)
  expect(deactivateKeepAwake).not.toHaveBeenCalled()
})

test("leaving releases the wake lock", async () => {
  await renderCookMode(chicken.title)
  await pressButton("Leave Cook Mode")
  expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall])
})

test("Next and Back each give a haptic tap", async () => {
  await renderCookMode(chicken.title)
  await pressButton("Next")
  await pressButton("Back")
  expect(impactAsync).toHaveBeenCalledTimes(2)
})

test("a swipe changes the step", async () => {
  await renderCookMode(chicken.title)
  await emitPageSelected(1)
  expect(screen.getByText("2 of 5")).toBeOnTheScreen()
})

test("the pager's late report of an earlier page does not undo Next", async () => {
  await renderCookMode(chicken.title)
  await pressButton("Next")
  await pressButton("Next")
  await emitPageSelected(1)
  expect(screen.getByText("3 of 5")).toBeOnTheScreen()
})

test("a step shows its amounts at the chosen size, and says that its own are not", async () => {
  await renderCookMode(chicken.title)
  await pressButton("Ingredients")
  await pressControl("radio", "Double")
  await pressButton("Close")
  expect(screen.getByText("4 tbsp butter")).toBeOnTheScreen()
  expect(screen.getByText(/are for the original size/)).toBeOnTheScreen()
})

test("three dishes keep their steps and overlapping timers through a restart", async () => {
  const services = await renderCookMode(chicken.title)
  await pressButton("Next")
  await pressButton("Start 1 hour 15 minute timer")
  await pressButton("Next")
  for (const { title } of [pie, gravy]) {
    await returnToList()
    await startCooking(title)
    await pressButton("Next")
    await pressButton(/Start \d+ minute timer/)
  }

  advanceMinutes(4)
  await restartApp(services)
  expect(screen.getAllByLabelText(/ left$/).map(({ props }) => props.accessibilityLabel)).toEqual([
    `${chicken.title} timer, 1:11:00 left`,
    `${pie.title} timer, 21:00 left`,
    `${gravy.title} timer, 6:00 left`,
  ])
  await pressButton(/Carry on with Roast Chicken/)
  await screen.findByText("3 of 5")

  advanceMinutes(6)
  await screen.findByText("Time's up: Gravy")
  await pressButton("One more minute")
  expect(screen.getByLabelText("Gravy timer, 1:00 left")).toBeOnTheScreen()
  await pressButton("Switch to Gravy")
  await pressButton("Finish")
  await screen.findByText("3 of 5")
  expect(screen.queryByRole("button", { name: "Switch to Gravy" })).toBeNull()
})

test("an expired timer rings and vibrates until it is stopped", async () => {
  await renderCookMode(gravy.title)
  await pressButton("Next")
  await pressButton("Start 10 minute timer")
  advanceMinutes(10)
  await screen.findByText("Time's up: Gravy")
  const player = createAudioPlayer.mock.results[0].value
  expect(player.loop).toBe(true)
  expect(player.play).toHaveBeenCalled()
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true)

  await pressButton("Stop")
  expect(player.pause).toHaveBeenCalled()
  expect(Vibration.cancel).toHaveBeenCalled()
})

test("Finish sets last cooked", async () => {
  const { storage } = await renderCookMode(gravy.title, [gravy])
  await pressButton("Next")
  await pressButton("Finish")
  await screen.findByRole("button", { name: "Cook" })
  const { storedRecords } = await createRecordRepository(storage, system).loadRecords("recipe")
  expect(storedRecords[0].record.lastCookedAt).toBe(new Date(currentTime).toISOString())
})

test("Undo returns a dish that was put away to its step", async () => {
  await renderCookMode(chicken.title)
  await pressButton("Next")
  await returnToList()
  await pressButton("Put away Roast Chicken")
  expect(screen.queryByText("Step 2 of 5")).toBeNull()
  await pressButton("Undo")
  expect(screen.getByText("Step 2 of 5")).toBeOnTheScreen()
})

test("a recipe that is kept as a picture cooks from its page", async () => {
  const pages = [{ id: "page-1", imageRef: `${"0".repeat(32)}.jpg`, ocrText: "" }]
  await renderCookMode("Scones", [createRecipeFields({ title: "Scones", steps: [] }, { pages })])
  expect(screen.getByRole("button", { name: /page 1/i })).toBeOnTheScreen()
})

test("Read aloud is hidden where the device has no voice", async () => {
  await renderCookMode(gravy.title)
  expect(screen.queryByRole("button", { name: "Read aloud" })).toBeNull()
})

test("Read aloud carries on at Next until it is stopped", async () => {
  getAvailableVoicesAsync.mockResolvedValueOnce([
    { identifier: "en-gb-x-gba-local", language: "en-GB" },
  ])
  await renderCookMode(chicken.title)
  for (const name of ["Read aloud", "Next", "Stop reading", "Next"]) await pressButton(name)
  expect(speak.mock.calls.map(([text]) => text)).toEqual(chicken.steps.slice(0, 2))
})
