import type { RecipeFields } from "@/kitchen/recipe/recipe"
import type { StorageEntry } from "@/services/contracts/storage"
import type { Settings } from "@/stores/settingsStore"
import { createRecipeEntries } from "@/test/builders/storedRecipes"
import type { Locator, Page } from "@playwright/test"

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true })
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole("textbox", { name, exact: true })
}

/** Covered screens stay in the document, so text is matched among visible elements only. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true })
}

export function getScreenTitle(page: Page) {
  return page.getByRole("heading", { level: 1 })
}

export function getRecipeCard(page: Page, title: string) {
  return page
    .getByRole("main")
    .getByRole("button")
    .filter({ has: page.getByText(title, { exact: true }) })
}

/** Opens a root screen through the sidebar, or through the drawer on a phone. */
export async function openTab(page: Page, name: string) {
  await getScreenTitle(page).waitFor()
  const sidebar = page.getByRole("navigation")
  if (!(await sidebar.isVisible())) {
    while (await getButton(page, "Back").isVisible()) await getButton(page, "Back").click()
    await getButton(page, "Menu").click()
  }
  await getButton(sidebar, name).click()
}

/** Chooses an entry of the Add menu, such as "Type it in". */
export async function startAdding(page: Page, method: string) {
  await openTab(page, "Add")
  await page.getByRole("button", { name: method }).click()
}

/** Types a recipe into the Editor and saves it, which ends on the recipe's screen. */
export async function typeRecipe(
  page: Page,
  recipe: { title: string; servings?: number; ingredients?: string[]; steps?: string[] },
) {
  await startAdding(page, "Type it in")
  await getField(page, "Title").fill(recipe.title)
  await getField(page, "Servings").fill(`${recipe.servings ?? ""}`)
  await getField(page, "Ingredient 1").fill(recipe.ingredients?.join("\n") ?? "")
  await getField(page, "Step 1").fill(recipe.steps?.join("\n") ?? "")
  await getButton(page, "Save").click()
  await page.getByRole("heading", { level: 1, name: recipe.title }).waitFor()
}

/** Writes straight to the open app's IndexedDB. The app reads the entries at its next start. */
export async function writeStorageEntries(page: Page, entries: StorageEntry[]) {
  await page.evaluate(async (serializedEntries) => {
    const request = indexedDB.open("butterdish")
    await new Promise((resolve) => request.addEventListener("success", resolve))
    const transaction = request.result.transaction("items", "readwrite")
    for (const [key, value] of JSON.parse(serializedEntries))
      transaction.objectStore("items").put(value, key)
    await new Promise((resolve) => transaction.addEventListener("complete", resolve))
    request.result.close()
  }, JSON.stringify(entries))
}

/** Opens the app at `route`, such as "recipe/recipe-1", with these recipes and settings stored. */
export async function openApp(
  page: Page,
  options: { recipes?: RecipeFields[]; settings?: Partial<Settings>; route?: string } = {},
) {
  const { recipes = [], settings, route } = options
  const entries = createRecipeEntries(recipes)
  if (settings) entries.push(["settings", JSON.stringify({ format: 1, value: settings })])
  if (entries.length > 0) {
    await openApp(page)
    await writeStorageEntries(page, entries)
  }
  await page.goto(route ? `./?/${route}` : "./")
  await getScreenTitle(page).waitFor()
}
