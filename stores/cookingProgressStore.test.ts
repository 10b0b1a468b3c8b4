import { createFakeSystem } from "@/test/fakes/fakeSystem"
import { createMemoryStorage } from "@/test/fakes/memoryStorage"
import { expect, test } from "vitest"
import { createAppContext } from "./appContext"
import { createCookingProgressStore } from "./cookingProgressStore"

const HOUR_MS = 3_600_000

function createServices() {
  return { storage: createMemoryStorage(), system: createFakeSystem() }
}

/** The state of a newly started app. */
async function loadState(services) {
  const store = createAppContext(services).getStore(createCookingProgressStore)
  await store.getState().load()
  return store.getState()
}

test.each([
  [72, 2],
  [97, undefined],
])("after %d idle hours the stored step is %s", async (elapsedHours, expected) => {
  const services = createServices()
  await (await loadState(services)).updateProgress("pie", { stepIndex: 2 })
  services.system.time += elapsedHours * HOUR_MS
  expect((await loadState(services)).progressByRecipeId.pie?.stepIndex).toBe(expected)
})

test("two tabs keep each other's dishes", async () => {
  const services = createServices()
  const [firstTab, secondTab] = [await loadState(services), await loadState(services)]
  await firstTab.startCooking("pie")
  await secondTab.startCooking("soup")
  expect(Object.keys((await loadState(services)).progressByRecipeId)).toEqual(["pie", "soup"])
})

test("an invalid entry does not affect the others", async () => {
  const services = createServices()
  const state = await loadState(services)
  await state.startCooking("soup")
  await state.updateProgress("pie", { scaleFactor: "two" })
  expect(Object.keys((await loadState(services)).progressByRecipeId)).toEqual(["soup"])
})
