export type Guard<T> = (value: unknown) => value is T

const TIMESTAMP_PATTERN = /^[1-8]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value)
}

export function isString(value: unknown): value is string {
  return typeof value === "string"
}

export function isNumber(value: unknown): value is number {
  return Number.isFinite(value)
}

/** Accepts only the output format of `Date.toISOString`, which sorts correctly as text. */
export function isTimestamp(value: unknown): value is string {
  return isString(value) && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value))
}

export function isArrayOf<T>(value: unknown, isItem: Guard<T>): value is T[] {
  return Array.isArray(value) && value.every(isItem)
}

export function isOptional<T>(value: unknown, isValue: Guard<T>): value is T | undefined {
  return value === undefined || isValue(value)
}
