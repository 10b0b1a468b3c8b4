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
