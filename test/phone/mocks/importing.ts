jest.mock("expo-sharing", () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => undefined),
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}))
jest.mock("@react-native-ai/apple", () => ({
  AppleFoundationModels: { isAvailable: jest.fn(() => false), generateText: jest.fn() },
}))
jest.mock("expo-ai-kit", () => ({
  isAvailable: jest.fn(async () => false),
  sendMessage: jest.fn(),
}))

// Hermes has no `Buffer`. With Node's, the library takes Expo's UTF-8-only TextDecoder for a full one.
jest.mock("@exodus/bytes/encoding.js", () => {
  const NodeBuffer = globalThis.Buffer
  Object.assign(globalThis, { Buffer: undefined })
  const library = jest.requireActual("@exodus/bytes/encoding.js")
  Object.assign(globalThis, { Buffer: NodeBuffer })
  return library
})
