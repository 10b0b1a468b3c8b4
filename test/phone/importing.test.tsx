import { App } from "@/app/App"
import { createNativeServices } from "@/services/native"
import {
  CAPTIONS_URL,
  LOAF_TEXT,
  PAGE_URL,
  PLAYER_URL,
  VIDEO_URL,
  createCaptionsXml,
  createModelReply,
  createPlayerResponse,
  createRecipePage,
} from "@/test/builders/webContent"
import { AppleFoundationModels } from "@react-native-ai/apple"
import { act, render, screen } from "@testing-library/react-native"
import { isAvailable, sendMessage } from "expo-ai-kit"
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing"
import { Linking } from "react-native"
import { fillField, pressButton, renderApp, startAdding } from "./support/renderApp"

const BODIES_BY_URL: Record<string, string> = {
  [PAGE_URL]: createRecipePage(),
  [PLAYER_URL]: JSON.stringify(createPlayerResponse()),
  [CAPTIONS_URL]: createCaptionsXml(),
}

function setModelAvailability(isModelAvailable: boolean) {
  jest.mocked(AppleFoundationModels.isAvailable).mockReturnValue(isModelAvailable)
  jest.mocked(isAvailable).mockResolvedValue(isModelAvailable)
}

async function importLink(method: string, url: string) {
  await renderApp()
  await startAdding(method)
  await fillField("Link", url)
  await pressButton("Get the recipe")
}

beforeEach(() => {
  globalThis.fetch = async (url) => {
    const body = BODIES_BY_URL[String(url).split("?")[0]]
    return new Response(body, {
      status: body ? 200 : 404,
      headers: { "Content-Type": "text/html" },
    })
  }
})

test("a recipe from a web link is saved", async () => {
  await importLink("From a Web link", PAGE_URL)
  await pressButton("Save")
  expect(await screen.findByText("4 servings")).toBeOnTheScreen()
})

test("without a model, a video with no written recipe keeps its link", async () => {
  setModelAvailability(false)
  await importLink("From a Video link", VIDEO_URL)
  await screen.findByText("Can't write this one automatically — add it by hand")
  expect(screen.getByDisplayValue(VIDEO_URL)).toBeOnTheScreen()
})

test("the phone's model writes a recipe from the captions", async () => {
  setModelAvailability(true)
  jest
    .mocked(AppleFoundationModels.generateText)
    .mockImplementation(async ([{ content }]) => [
      { type: "text", text: createModelReply(content) },
    ])
  jest.mocked(sendMessage).mockImplementation(async (_messages, options) => ({
    text: createModelReply(options!.systemPrompt!),
  }))
  await importLink("From a Video link", VIDEO_URL)
  expect(await screen.findByDisplayValue("2 cups flour")).toBeOnTheScreen()
})

test("a shared link that launches the app is imported once", async () => {
  jest.mocked(getSharedPayloads).mockReturnValueOnce([{ shareType: "url", value: PAGE_URL }])
  render(<App services={createNativeServices()} />)
  expect(await screen.findByDisplayValue("Lemon Loaf")).toBeOnTheScreen()
  expect(clearSharedPayloads).toHaveBeenCalled()
})

test("text that is shared to the running app opens in the Editor", async () => {
  const addEventListener = jest.spyOn(Linking, "addEventListener").mockClear()
  await renderApp()
  jest.mocked(getSharedPayloads).mockReturnValueOnce([{ shareType: "text", value: LOAF_TEXT }])
  await act(async () => {
    for (const [, listener] of addEventListener.mock.calls)
      listener({ url: "butterdish://expo-sharing" })
  })
  expect(await screen.findByDisplayValue("2 cups flour")).toBeOnTheScreen()
})
