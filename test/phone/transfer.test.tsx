import { App } from "@/app/App"
import { transferInfoPlist, transferIntentFilters } from "@/config/transferConfig"
import { BUNDLE_EXTENSION, BUNDLE_MIME_TYPE } from "@/kitchen/exchange/bundle/bundleFormat"
import { createPaprikaExport, createZip, encodeContent } from "@/test/builders/exportFiles"
import { createDraft } from "@/test/builders/recipe"
import { act, render, screen } from "@testing-library/react-native"
import { getDocumentAsync } from "expo-document-picker"
import { File, Paths } from "expo-file-system"
import { Linking, Platform } from "react-native"
import { openTab, pressButton, renderApp } from "./support/renderApp"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

const BUNDLE = {
  version: 1,
  recipes: [{ id: "a", title: "Scones", ingredients: [{ raw: "2 cups flour" }], steps: ["Bake."] }],
  pages: [{ recipeId: "a", imageBase64: "AQID" }],
}
const INCOMING_URL =
  Platform.OS === "ios" ? "file:///mock/document/Inbox/Gift.butterdish" : "content://messages/42"

function writeFile(url: string, content: string | object) {
  const file = new File(url)
  file.create({ intermediates: true, overwrite: true })
  file.write(encodeContent(content))
  return file
}

async function sendUrl(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock
  await act(async () => calls.forEach(([, listener]) => listener({ url })))
}

async function tapFile(content: string | object) {
  await sendUrl(writeFile(INCOMING_URL, content).uri)
}

async function pickFile(content: string | object) {
  const { uri } = writeFile(`${Paths.cache.uri}picked`, content)
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: "Export.zip", lastModified: 0 }] })
  await openTab("Add")
  await pressButton(/Open a recipe file/)
}

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear())

it("adds the bundle that the app was launched with, and its page", async () => {
  const services = await renderApp()
  screen.unmount()
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(writeFile(INCOMING_URL, BUNDLE).uri)
  render(<App services={services} />)
  await pressButton("Add all")

  await screen.findByRole("button", { name: /Scones/ })
  const [imageRef] = await services.images.listImageRefs()
  expect([...(await services.images.readImageBytes(imageRef))]).toEqual([1, 2, 3])
})

it("deletes the copy that iOS delivers, and never another app's file", async () => {
  await renderApp()
  await tapFile(BUNDLE)
  await screen.findByText("1 recipe found")
  expect(new File(INCOMING_URL).exists).toBe(Platform.OS === "android")
})

it("asks for an update where a tapped bundle has a later version", async () => {
  await renderApp()
  await tapFile({ ...BUNDLE, version: 2 })
  expect(await screen.findByText("Update the app")).toBeOnTheScreen()
})

it("reports a tapped file that cannot be opened", async () => {
  await renderApp()
  await sendUrl(`${INCOMING_URL}-expired`)
  expect(await screen.findByText(/^The file could not be opened/)).toBeOnTheScreen()
})

it("ignores a link that is not a file", async () => {
  await renderApp()
  await sendUrl("butterdish://expo-sharing")
  expect(screen.queryByText(/Import Preview|could not be opened/)).toBeNull()
})

it("leaves no temporary file after adding a picked zip of zips", async () => {
  await renderApp()
  const initialFileCount = Paths.cache.list().length
  await pickFile(createZip({ "All.paprikarecipes": createPaprikaExport([createDraft()]) }))
  await pressButton("Add all")

  await screen.findByRole("button", { name: /Lemon Loaf/ })
  expect(Paths.cache.list()).toHaveLength(initialFileCount)
})

it("keeps the preview after a failed save, so that it can be tried again", async () => {
  const { storage } = await renderApp()
  await tapFile(BUNDLE)
  jest.spyOn(storage, "updateItems").mockRejectedValueOnce(new Error("SQLITE_FULL"))
  await pressButton("Add all")
  await screen.findByText(/this device is full/)

  await pressButton("Add all")
  expect(await screen.findByRole("button", { name: /Scones/ })).toBeOnTheScreen()
})

it("declares the type that bundles are sent with", () => {
  expect(transferInfoPlist.UTExportedTypeDeclarations[0].UTTypeTagSpecification).toEqual({
    "public.filename-extension": [BUNDLE_EXTENSION],
    "public.mime-type": [BUNDLE_MIME_TYPE],
  })
  expect(transferIntentFilters[0].data).toContainEqual({
    scheme: "content",
    mimeType: BUNDLE_MIME_TYPE,
  })
})
