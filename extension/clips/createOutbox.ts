import { isArrayOf, isNumber, isObject, isString } from "@/kitchen/records/guards"
import type { KeyValueStorage } from "@/services/contracts/storage"
import type { SystemServices } from "@/services/contracts/system"
import {
  type StoredValue,
  createStoredValue,
  parseStoredValue,
} from "@/services/records/storedValue"
import type { ClipStatus, Delivery } from "../messages"
import { type Clip, isClip } from "./clip"

const CLIP_KEY_PREFIX = "clip/"

/** How long a delivered clip counts as a duplicate. An opened one may never have been added. */
const RECEIPT_LIFETIMES_MS: Record<Delivery["kind"], number> = {
  saved: 30 * 24 * 60 * 60 * 1000,
  opened: 30_000,
}

interface Receipt {
  clipKey: string
  kind: Delivery["kind"]
  expiresAt: number
}

/** Holds each clip in storage until it is delivered. */
export interface Outbox {
  /**
   * Stores `clip`, then its image once that has loaded, unless the same content is waiting or was
   * delivered. Rejects where `clip` cannot be stored.
   */
  addClip(clip: Clip, pendingImage: Promise<string | undefined>): Promise<void>
  /** Sends a waiting clip. For a delivered one, it reports that delivery as a repeat. */
  deliverClip(clipKey: string): Promise<ClipStatus>
  listClips(): Promise<Clip[]>
  /** Lets the content with `clipKey` be added again, or all content where it is omitted. */
  clearReceipts(clipKey?: string): Promise<void>
}

function isReceipt(value: unknown): value is Receipt {
  return isObject(value) && isString(value.clipKey) && isNumber(value.expiresAt)
}

export function createOutbox(
  storage: KeyValueStorage,
  system: SystemServices,
  sendClip: (clip: Clip) => Promise<ClipStatus>,
): Outbox {
  const storedReceipts = createStoredValue(storage, "receipts", (value) =>
    isArrayOf(value, isReceipt),
  )
  const isUnexpired = (receipt: Receipt): boolean => receipt.expiresAt > system.getTime()

  function withClipLock<Result>(
    clipKey: string,
    task: (storedClip: StoredValue<Clip>) => Promise<Result>,
  ): Promise<Result> {
    const key = CLIP_KEY_PREFIX + clipKey
    return storage.runExclusive(key, () => task(createStoredValue(storage, key, isClip)))
  }

  async function findReceipt(clipKey: string): Promise<Receipt | undefined> {
    const receipts = await storedReceipts.load()
    return receipts?.find((receipt) => receipt.clipKey === clipKey && isUnexpired(receipt))
  }

  async function addReceipt(clipKey: string, kind: Delivery["kind"]): Promise<void> {
    const receipt = { clipKey, kind, expiresAt: system.getTime() + RECEIPT_LIFETIMES_MS[kind] }
    await storedReceipts.update((receipts = []) => [...receipts.filter(isUnexpired), receipt])
  }

  return {
    addClip: (clip, pendingImage) =>
      withClipLock(clip.key, async (storedClip) => {
        if ((await storedClip.load()) || (await findReceipt(clip.key))) return
        const result = await storedClip.update(() => clip)
        if (result.kind !== "ok") throw new Error(`Storing clip ${clip.key} gave "${result.kind}"`)
        const imageBase64 = await pendingImage
        if (imageBase64) await storedClip.update(() => ({ ...clip, imageBase64 }))
      }),
    deliverClip: (clipKey) =>
      withClipLock(clipKey, async (storedClip) => {
        const clip = await storedClip.load()
        if (!clip) {
          const receipt = await findReceipt(clipKey)
          if (!receipt) throw new Error(`No clip or receipt has clipKey ${clipKey}`)
          return { kind: receipt.kind, isRepeat: true }
        }
        const status = await sendClip(clip)
        if (status.kind === "waiting") return status
        await addReceipt(clipKey, status.kind)
        await storedClip.update(() => undefined)
        return status
      }),
    async listClips() {
      const entries = await storage.listEntries(CLIP_KEY_PREFIX)
      return entries.flatMap(([, text]) => parseStoredValue(text, isClip) ?? [])
    },
    async clearReceipts(clipKey) {
      await storedReceipts.update((receipts) =>
        clipKey ? receipts?.filter((receipt) => receipt.clipKey !== clipKey) : undefined,
      )
    },
  }
}
