import { createRecipeFields } from "@/test/builders/recipe"
import { screen } from "@testing-library/react-native"
import { pressButton, renderApp } from "./support/renderApp"

test("a partial estimate shows its figures and names the line left out", async () => {
  const ingredients = ["400 g flour", "1 zorble"]
  await renderApp({ recipes: [createRecipeFields({ servings: 4, ingredients })] })
  await pressButton("Lemon Loaf")
  expect(await screen.findByText("364")).toBeOnTheScreen()
  expect(screen.getByText("• 1 zorble")).toBeOnTheScreen()
})
