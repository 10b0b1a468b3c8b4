jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}))
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
}))
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}))
jest.mock("expo-speech", () => ({
  VoiceQuality: { Default: "Default", Enhanced: "Enhanced" },
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
}))
// Has no push functions, so a call to one fails the test.
jest.mock("expo-notifications", () => {
  const requestsById = new Map()
  return {
    AndroidAudioUsage: { ALARM: 4 },
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationChannelAsync: jest.fn(async () => null),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    dismissNotificationAsync: jest.fn(async () => undefined),
    scheduleNotificationAsync: async (request: { identifier: string }) =>
      void requestsById.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id: string) => void requestsById.delete(id),
    cancelAllScheduledNotificationsAsync: async () => requestsById.clear(),
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
  }
})
