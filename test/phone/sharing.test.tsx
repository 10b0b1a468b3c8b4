import { readBundle } from "@/kitchen/exchange/bundle/readBundle"
import { createNativeImageStore } from "@/services/native/imageStore"
import { hashContent } from "@/kitchen/text/hashContent"
import { createRecipeFields } from "@/test/builders/recipe"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen, waitFor } from "@testing-library/react-native"
import { getDocumentAsync } from "expo-document-picker"
import { File } from "expo-file-system"
import { printAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"
import { openTab, pressButton, pressControl, renderApp } from "./support/renderApp"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

const IMAGE_BYTES = Uint8Array.of(1, 2, 3)
const IMAGE_BASE64 = "AQID"
const IMAGE_REF = `${hashContent(IMAGE_BYTES)}.jpg`

beforeEach(() => jest.clearAllMocks())

async function renderWithScannedRecipe(draft = {}) {
  const images = createNativeImageStore()
  await images.writeImageBytes(IMAGE_REF, IMAGE_BYTES)
  const pages = [{ id: "page", imageRef: IMAGE_REF, ocrText: "" }]
  await renderApp({ recipes: [createRecipeFields(draft, { pages })], services: { images } })
}

async function waitForCall(mockFunction) {
  await waitFor(() => expect(mockFunction).toHaveBeenCalled())
  return mockFunction.mock.lastCall[0]
}

async function shareRecipe(methodLabel: string) {
  await renderWithScannedRecipe()
  await pressButton("Lemon Loaf")
  await pressButton("Share")
  await pressButton(methodLabel)
}

async function saveBackup() {
  await renderWithScannedRecipe()
  await openTab("Settings")
  await pressButton("Save a backup")
  return waitForCall(shareAsync)
}

test("a bundle reaches the share sheet with its scanned page", async () => {
  await shareRecipe("Send a Butterdish file")
  const file = new File(await waitForCall(shareAsync))
  expect(readBundle(JSON.parse(await file.text())).items).toMatchObject([
    { draft: { title: "Lemon Loaf" }, pages: [{ imageBase64: IMAGE_BASE64 }] },
  ])
})

test("readable pages reach the share sheet as a PDF named after the recipe", async () => {
  await shareRecipe("Send readable pages")
  expect(await waitForCall(shareAsync)).toMatch(/\/Lemon%20Loaf\.pdf$/)
})

test("a message reaches the share sheet as text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })
  await shareRecipe("Send as a message")
  expect((await waitForCall(share)).message).toContain("• 2 cups flour")
})

test("the chooser counts the ticked recipes", async () => {
  await renderApp({ recipes: [createRecipeFields(), createRecipeFields({ title: "Scones" })] })
  await pressButton("Share")
  await pressControl("checkbox", "Scones")
  expect(screen.getByRole("button", { name: "Share 1 recipe" })).toBeEnabled()
})

test("a cookbook is previewed in native views", async () => {
  await renderWithScannedRecipe()
  await pressButton("Print")
  expect(await screen.findByText("Contents")).toBeOnTheScreen()
  expect(await screen.findByText("2 cups flour")).toBeOnTheScreen()
})

test("a recipe kept as a picture is printed with its picture inlined", async () => {
  await renderWithScannedRecipe({ ingredients: [], steps: [] })
  await pressButton("Lemon Loaf")
  await pressButton("Print")
  await screen.findByText("Print Preview")
  await pressButton("Print")
  expect((await waitForCall(printAsync)).html).toContain(`data:image/jpeg;base64,${IMAGE_BASE64}`)
})

test("a backup is restored on an empty phone", async () => {
  const uri = await saveBackup()
  await pressButton("Yes, I saved it")
  screen.unmount()
  await AsyncStorage.clear()

  const { images } = await renderApp()
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: "file" }] })
  await openTab("Settings")
  await pressButton("Restore from a backup")
  await pressButton("Restore this backup")
  expect(await screen.findByText("1 recipe was added.")).toBeOnTheScreen()
  expect(await images.listImageRefs()).toEqual([IMAGE_REF])
})

test.each([
  ["Yes, I saved it", /^Last backup: /],
  ["Not this time", "You have not saved a backup yet."],
])("after the answer %j, Settings shows %s", async (answer, expectedText) => {
  await saveBackup()
  await pressButton(answer)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
