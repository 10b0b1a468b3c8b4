import { encodeContent } from "@/test/builders/exportFiles"
import { expect, test, vi } from "vitest"
import { createDocumentReader } from "./documentItems"

const bytes = encodeContent({
  uid: "1",
  name: "Toast",
  ingredients: "1 slice bread",
  directions: "Toast it.",
  photo_data: "AQID",
})

test.each([
  ["within", 4, 1],
  ["past", 3, 2],
])(
  "an embedded image %s the retention limit is read correctly",
  async (_position, limit, readCount) => {
    const entry = { size: bytes.length, readBytes: vi.fn(async () => bytes) }
    const { items } = await createDocumentReader(limit)(entry, () => undefined)
    expect(await items[0].readImage()).toEqual(new Uint8Array([1, 2, 3]))
    expect(entry.readBytes).toHaveBeenCalledTimes(readCount)
  },
)
