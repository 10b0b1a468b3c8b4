import { createDinnerRecipes } from "@/test/builders/dinnerRecipes"
import { screen } from "@testing-library/react-native"
import { printAsync } from "expo-print"
import { Share } from "react-native"
import { fillField, pressButton, pressControl, renderApp, restartApp } from "./support/renderApp"

/** Opens a list of "3 eggs", which is checked, and "2 cups flour". */
async function openRecipeList() {
  const services = await renderApp({ recipes: createDinnerRecipes() })
  await pressButton("Fresh Pasta")
  await pressButton("Add to shopping list")
  await pressButton("Added. Open shopping list")
  await screen.findByText("2 things to buy")
  await pressControl("checkbox", /3 eggs/)
  await screen.findByText("1 thing to buy")
  return services
}

async function typeItem(text: string) {
  await fillField("Something to buy", text)
  await pressButton("Add to the list")
}

test("a typed item adds up with a recipe's and survives a restart", async () => {
  const services = await openRecipeList()
  await typeItem("1 cup flour")
  await restartApp(services)
  await pressButton("Shopping list")
  expect(await screen.findByRole("checkbox", { name: /3 cups flour/ })).toBeOnTheScreen()
})

test("a failed save keeps the typed text", async () => {
  const { storage } = await openRecipeList()
  jest.spyOn(storage, "updateItems").mockRejectedValue(new Error("SQLITE_FULL"))
  await typeItem("jam")
  await screen.findByText(/this device is full/)
  expect(screen.getByDisplayValue("jam")).toBeOnTheScreen()
})

test("Undo brings cleared items back", async () => {
  await openRecipeList()
  await pressButton("Clear ticked")
  expect(screen.queryByRole("checkbox", { name: /3 eggs/ })).toBeNull()
  await pressButton("Undo")
  expect(await screen.findByRole("checkbox", { name: /3 eggs/ })).toBeChecked()
})

test("Send as text hands the unchecked items to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })
  await openRecipeList()
  await pressButton("Send as text")
  expect(share).toHaveBeenCalledWith({ message: "Shopping list\n\n- 2 cups flour" })
})

test("Print hands the unchecked items to the print dialog", async () => {
  await openRecipeList()
  await pressButton("Print")
  expect(printAsync.mock.lastCall[0].html).toContain("<ul><li>2 cups flour</li></ul>")
})
