export type OfflineServices = Record<never, never>
