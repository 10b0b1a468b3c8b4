export type ScanServices = Record<never, never>
