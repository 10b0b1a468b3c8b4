export type CookingServices = Record<never, never>
