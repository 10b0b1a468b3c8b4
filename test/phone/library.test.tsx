import { createRecipeFields } from "@/test/builders/recipe"
import { screen } from "@testing-library/react-native"
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  startAdding,
} from "./support/renderApp"

test("a fresh install shows the empty state", async () => {
  await renderApp()
  expect(await screen.findByRole("button", { name: "Add your first recipe" })).toBeOnTheScreen()
})

test("a typed recipe is listed after a restart", async () => {
  const services = await renderApp()
  await startAdding("Type it in")
  await fillField("Title", "Lemon Loaf")
  await fillField("Servings", "4")
  await pressButton("Save")
  await screen.findByText("4 servings")

  await restartApp(services)
  expect(await screen.findByRole("button", { name: "Lemon Loaf" })).toBeOnTheScreen()
})

test("an unfinished edit is offered after a restart", async () => {
  const services = await renderApp()
  await startAdding("Type it in")
  await fillField("Title", "Scones")

  await restartApp(services)
  await pressButton("Continue editing")
  expect(await screen.findByDisplayValue("Scones")).toBeOnTheScreen()
})

test("the servings stepper scales the ingredients", async () => {
  await renderApp({ recipes: [createRecipeFields({ servings: 4, ingredients: ["2 cups flour"] })] })
  await pressButton("Lemon Loaf")
  await pressButton("More servings")
  await pressButton("More servings")
  expect(screen.getByText("3 cups flour")).toBeOnTheScreen()
})

test("deleting the samples leaves the user's own recipes", async () => {
  await renderApp({ recipes: [createRecipeFields()] })
  await openTab("Settings")
  await pressButton("Load sample recipes")
  await pressButton("Delete sample recipes")
  await screen.findByText("Load sample recipes")

  await openTab("All Recipes")
  expect(await screen.findByText("Lemon Loaf")).toBeOnTheScreen()
  expect(screen.queryByText("Sample")).toBeNull()
})
