export type ImportingServices = Record<never, never>
