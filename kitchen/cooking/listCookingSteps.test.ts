import { expect, test } from "vitest"
import { listCookingSteps } from "./listCookingSteps"

test("a heading is no step, and labels the steps after it", () => {
  expect(
    listCookingSteps(["1 leek"], ["For the soup:", "Fry the leek for 5 minutes."]),
  ).toMatchObject([
    { heading: "For the soup", timers: [{ seconds: 300 }], ingredients: [{ text: "1 leek" }] },
  ])
})

test("the first line that a step takes from each section carries that section's heading", () => {
  const ingredients = ["Cake:", "2 eggs", "1 cup sugar", "1 cup milk", "Icing:", "½ cup sugar"]
  const [step] = listCookingSteps(ingredients, ["Measure the sugar and milk."])
  const headings = step.ingredients.map((line) => line.startsSection && line.heading)
  expect(headings).toEqual(["Cake", false, "Icing"])
})
