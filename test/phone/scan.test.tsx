import { createRecipeFields } from "@/test/builders/recipe"
import { createScanPage } from "@/test/builders/scanBatch"
import { CARDS } from "@/test/builders/scanCards"
import { type FixedResult, createFixedRecognizer } from "@/test/fakes/fixedRecognizer"
import { act, screen } from "@testing-library/react-native"
import { Camera, type PermissionResponse } from "expo-camera"
import { Linking } from "react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { fillField, pressButton, renderApp, restartApp, startAdding } from "./support/renderApp"

async function pressWhenEnabled(name: string) {
  await screen.findByRole("button", { name, disabled: false })
  await pressButton(name)
}

async function openCamera(method: "From a Photo" | "Scan a Stack", results: FixedResult[]) {
  const clipboard = { writeText: jest.fn(async () => true), readText: async () => "" }
  const recognizer = createFixedRecognizer(results)
  const services = await renderApp({ services: { recognizer, clipboard } })
  await startAdding(method)
  await pressButton("Open the camera")
  return services
}

async function decideRecipe(position: string, decision: "Accept" | "Skip") {
  await screen.findByText(`Recipe ${position}`)
  await pressWhenEnabled(decision)
}

test("a region of a photo is copied", async () => {
  const { clipboard } = await openCamera("From a Photo", [CARDS.scones])
  await pressWhenEnabled("Take the picture")
  await pressButton(/2 cups flour/)
  await pressButton("Copy")
  expect(clipboard.writeText).toHaveBeenCalledWith("2 cups flour\n½ cup grated cheese\n3 eggs")
})

test("a photo with no blocks shows No text found, and can be retaken", async () => {
  await openCamera("From a Photo", [CARDS.blank, CARDS.scones])
  await pressWhenEnabled("Take the picture")
  await screen.findByText("No text found")
  await pressButton("Retake")
  await pressWhenEnabled("Take the picture")
  expect(await screen.findByDisplayValue("Cheese Scones")).toBeOnTheScreen()
})

test("a handwritten card is kept as a picture with only a title", async () => {
  await openCamera("From a Photo", [CARDS.handwritten])
  await pressWhenEnabled("Take the picture")
  await fillField("Title", "Oat Bars")
  await pressButton("Keep as a picture")
  await screen.findByRole("heading", { name: "Oat Bars" })
  expect(screen.getByRole("button", { name: "Enlarge page 1" })).toBeOnTheScreen()
  expect(screen.queryByText("Ingredients")).toBeNull()
})

test("a denied camera offers the library and the settings", async () => {
  const denial = { granted: false } as PermissionResponse
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce(denial)
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue()
  await openCamera("From a Photo", [])
  await pressButton("Open settings")
  expect(openSettings).toHaveBeenCalled()
  expect(screen.getByRole("button", { name: "Choose from library" })).toBeOnTheScreen()
})

test("only the accepted recipes of a stack are saved, across a restart", async () => {
  const cards = [CARDS.scones, CARDS.handwritten, CARDS.soup]
  const services = await openCamera("Scan a Stack", cards)
  for (const pageCount of ["1 page", "2 pages", "3 pages"]) {
    await pressWhenEnabled("Take the picture")
    await screen.findByText(pageCount)
  }
  await pressButton("Review recipes")
  await decideRecipe("1 of 3", "Accept")
  await screen.findByText("Recipe 2 of 3")

  await restartApp(services)
  await pressButton("Continue your scan")
  await decideRecipe("2 of 3", "Skip")
  await decideRecipe("3 of 3", "Accept")
  await pressWhenEnabled("Finish")
  expect(await screen.findAllByRole("button", { name: /Scones|Soup|Untitled/ })).toHaveLength(2)
})

test("Back of the last card groups two pages", async () => {
  await openCamera("Scan a Stack", [CARDS.scones, CARDS.handwritten])
  await pressWhenEnabled("Take the picture")
  await pressWhenEnabled("Back of the last card")
  await screen.findByText("2 pages")
  await pressButton("Review recipes")
  expect(await screen.findAllByRole("button", { name: /Enlarge page/ })).toHaveLength(2)
})

test("a pinch zooms a scanned page", async () => {
  const pages = [{ ...createScanPage(1), ocrText: "" }]
  await renderApp({ recipes: [{ ...createRecipeFields(), pages }] })
  await pressButton("Lemon Loaf")
  await pressButton("Enlarge page 1")
  act(() =>
    fireGestureHandler(getByGestureTestId("page-pinch"), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
    ]),
  )
  expect(screen.getByRole("button", { name: "Zoom out" })).toBeEnabled()
})
