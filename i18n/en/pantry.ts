export const pantry = {} as const
