export const spacing = { xxxs: 2, xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48, xxxl: 64 }
export type SpacingName = keyof typeof spacing

export const radii = { control: 8, card: 16, pill: 999 }

export const MIN_CONTROL_HEIGHT = 56
export const SIDEBAR_BREAKPOINT = 768
export const SIDEBAR_WIDTH = 280
export const READING_COLUMN_WIDTH = 680
export const WIDE_COLUMN_WIDTH = 1320
export const TRANSITION_DURATION_MS = 220
