import "react-native-gesture-handler/jestSetup"

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"))
jest.mock("expo-crypto", () => {
  const { randomUUID, webcrypto } = jest.requireActual("node:crypto")
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    digest: (algorithm: string, data: Uint8Array) => webcrypto.subtle.digest(algorithm, data),
  }
})

// The test renderer has no layout, so FlashList is told the sizes that it would measure.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 140 }),
}))
