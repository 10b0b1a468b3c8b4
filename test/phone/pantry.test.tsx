import { createDinnerRecipes } from "@/test/builders/dinnerRecipes"
import { screen } from "@testing-library/react-native"
import { fillField, openTab, pressButton, renderApp } from "./support/renderApp"

async function enterIngredients(text: string) {
  await renderApp({ recipes: createDinnerRecipes() })
  await openTab("What can I make?")
  await fillField("What do you have?", text)
  await pressButton("Add ingredient")
}

test("recipes are ranked by the ingredients on hand", async () => {
  await enterIngredients("eggs, flour,")
  const counts = await screen.findAllByText(/^Have \d/)
  expect(counts.map((count) => count.props.children)).toEqual(["Have 2 of 2", "Have 2 of 4"])
})

test("a result's missing lines go on the shopping list", async () => {
  await enterIngredients("eggs, flour, milk")
  await pressButton("Add missing to shopping list")
  await pressButton("Added. Open shopping list")
  expect(await screen.findByRole("checkbox", { name: /1 lemon/ })).toBeOnTheScreen()
})
