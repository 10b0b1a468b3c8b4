import { App } from "@/app/App"
import type { RecipeFields } from "@/kitchen/recipe/recipe"
import type { Services } from "@/services/contracts"
import { createNativeServices } from "@/services/native"
import { createRecipeEntries } from "@/test/builders/storedRecipes"
import { createMemoryImageStore } from "@/test/fakes/memoryImageStore"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, configure, fireEvent, render, screen, within } from "@testing-library/react-native"

configure({ asyncUtilTimeout: 20_000 })
beforeEach(() => AsyncStorage.clear())

/** Renders the whole app on the real phone services, less the image store and any in `services`. */
export async function renderApp(
  options: { recipes?: RecipeFields[]; services?: Partial<Services> } = {},
) {
  const services = {
    ...createNativeServices(),
    images: createMemoryImageStore(),
    ...options.services,
  }
  await services.storage.writeItems(createRecipeEntries(options.recipes ?? []))
  render(<App services={services} />)
  await screen.findByRole("heading", { name: "All Recipes" })
  return services
}

/** Unmounts the app and starts it again on what it stored. */
export async function restartApp(services: Services) {
  screen.unmount()
  await renderApp({ services })
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(control))
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name)
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

export async function openTab(name: string) {
  while (screen.queryByRole("button", { name: "Back" })) await pressButton("Back")
  await pressButton("Menu")
  const entry = within(screen.getByLabelText("Menu")).getByRole("button", { name })
  await act(async () => void fireEvent.press(entry))
}

/** Chooses an entry of the Add menu, such as "Type it in". */
export async function startAdding(method: string) {
  await openTab("Add")
  await pressButton(method)
}
