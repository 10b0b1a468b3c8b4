import { type Guard, isNumber, isObject } from "@/kitchen/records/guards"
import { parseJson } from "@/kitchen/text/parseJson"
import {
  type KeyValueStorage,
  type Unsubscribe,
  type WriteResult,
  attemptWrite,
} from "../contracts/storage"

const VALUE_FORMAT = 1

/** One JSON value that stays on this device, such as the settings or an unfinished edit. */
export interface StoredValue<Value> {
  /** Resolves to undefined where the value is absent, invalid or of a later format version. */
  load(): Promise<Value | undefined>
  /** An atomic read-modify-write. Returning undefined removes the value. */
  update(computeValue: (current: Value | undefined) => Value | undefined): Promise<WriteResult>
  /** Reports the values that other tabs write. */
  subscribe(listener: (value: Value | undefined) => void): Unsubscribe
}

export function parseStoredValue<Value>(
  text: string | undefined,
  isValue: Guard<Value>,
): Value | undefined {
  const envelope = parseJson(text)
  if (!isObject(envelope) || envelope.format !== VALUE_FORMAT) return undefined
  return isValue(envelope.value) ? envelope.value : undefined
}

function hasNewerFormat(text: string | undefined): boolean {
  const envelope = parseJson(text)
  return isObject(envelope) && isNumber(envelope.format) && envelope.format > VALUE_FORMAT
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  isValue: Guard<Value>,
): StoredValue<Value> {
  async function load(): Promise<Value | undefined> {
    return parseStoredValue(await storage.getItem(key), isValue)
  }

  return {
    load,
    update: (computeValue) =>
      attemptWrite(() =>
        storage.updateItems([key], ([text]) => {
          if (hasNewerFormat(text)) throw new Error(`Key "${key}" holds a later format version`)
          const value = computeValue(parseStoredValue(text, isValue))
          if (value === undefined) return text === undefined ? [] : [[key, undefined]]
          return [[key, JSON.stringify({ format: VALUE_FORMAT, value })]]
        }),
      ),
    subscribe: (listener) =>
      storage.subscribeToExternalWrites((keys) => {
        if (keys.includes(key)) void load().then(listener)
      }),
  }
}
