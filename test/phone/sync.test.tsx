import { createRecipeFields } from "@/test/builders/recipe"
import { createSyncDevice } from "@/test/builders/syncDevice"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { addNetworkStateListener } from "expo-network"
import { AppState } from "react-native"
import { type FakeGoogle, startFakeGoogle } from "./support/fakeGoogle"
import { openTab, pressButton, renderApp, restartApp } from "./support/renderApp"

jest.mock("@/config/syncConfig", () => ({
  GOOGLE_CLIENT_IDS: { ios: "ios-client", android: "android-client" },
}))
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signInSilently: jest.fn(),
    signOut: jest.fn(),
    getTokens: jest.fn(),
    clearCachedAccessToken: jest.fn(),
  },
}))
jest.mock("expo-crypto", () => {
  const { createHash, randomFillSync, randomUUID } = jest.requireActual("node:crypto")
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text) =>
      createHash("sha256").update(text).digest("base64"),
  }
})

let google: FakeGoogle

beforeEach(async () => {
  jest.clearAllMocks()
  google = await startFakeGoogle()
})

afterEach(() => google.server.close())

/** Testing Library does not recognise Android's native switch, so it is found by its label. */
async function setSyncSwitch(isOn: boolean) {
  const getSwitch = () => screen.getByLabelText("Sync with Google Drive")
  await waitFor(() => expect(getSwitch().props.enabled ?? !getSwitch().props.disabled).toBe(true))
  await act(async () => void fireEvent(getSwitch(), "valueChange", isOn))
}

async function renderSyncedApp() {
  const services = await renderApp({ recipes: [createRecipeFields()] })
  await openTab("Settings")
  await setSyncSwitch(true)
  await screen.findByText(/\d{4} at \d/)
  await screen.findByRole("button", { name: "Sync now" })
  return services
}

async function uploadFromTablet(title: string) {
  const tablet = createSyncDevice("tablet", google.server.getDrive())
  await tablet.addRecipe({ title })
  await tablet.runSync()
}

async function emitConnectivity(isConnected: boolean) {
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall
  await act(async () => listener({ isConnected }))
}

test("a build without a client id says that sync is not set up", async () => {
  await renderApp({ services: { driveAccess: undefined } })
  await openTab("Settings")
  expect(await screen.findByText(/Sync is not set up/)).toBeOnTheScreen()
})

test("signing in uploads the box", async () => {
  await renderSyncedApp()
  const [file] = google.server.getDrive().inspectFiles()
  expect(file.path).toMatch(/^Recipe Box\/recipe-1\.\w+\.json$/)
})

test("the token is kept out of ordinary storage", async () => {
  const { storage, driveAccess } = await renderSyncedApp()
  expect(await driveAccess.secretStorage.readSecret()).toContain("test-token")
  expect(JSON.stringify(await storage.listEntries(""))).not.toContain("test-token")
})

test("sync stays off where Drive access is withheld", async () => {
  google.choice.allowsDrive = false
  await renderApp()
  await openTab("Settings")
  await setSyncSwitch(true)
  await screen.findByText(/was not given access to Google Drive/)
  expect(google.server.getDrive().calls).toEqual([])
})

test("a refused token is renewed without the user at launch", async () => {
  const services = await renderSyncedApp()
  await uploadFromTablet("Scones")
  google.server.login.grantsByToken.clear()
  google.choice.isCancelled = true
  await restartApp(services)
  expect(await screen.findByRole("button", { name: "Scones" })).toBeOnTheScreen()
})

test("a revoked grant offers Reconnect, which resumes sync", async () => {
  await renderSyncedApp()
  await uploadFromTablet("Scones")
  google.server.login.grantsByToken.clear()
  google.isGrantRevoked = true
  await pressButton("Sync now")
  await pressButton("Reconnect")
  expect(await screen.findByText("“Scones” has arrived in your box")).toBeOnTheScreen()
})

test("sync runs on foreground", async () => {
  await renderSyncedApp()
  await uploadFromTablet("Scones")
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    await act(async () => listener("active"))
  }
  expect(await screen.findByText("“Scones” has arrived in your box")).toBeOnTheScreen()
})

test("sync waits in aeroplane mode, and runs on reconnecting", async () => {
  await renderSyncedApp()
  await emitConnectivity(false)
  await screen.findByText("Will sync when online")
  await uploadFromTablet("Scones")
  await emitConnectivity(true)
  expect(await screen.findByText("“Scones” has arrived in your box")).toBeOnTheScreen()
})
