export const cooking = {} as const
