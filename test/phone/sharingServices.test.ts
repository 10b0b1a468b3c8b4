import { printer } from "@/services/native/sharing/printer"
import { sharing } from "@/services/native/sharing/sharing"
import { File } from "expo-file-system"
import { printAsync, printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"

const HOUR_MS = 3_600_000

beforeEach(() => jest.clearAllMocks())
afterEach(() => jest.useRealTimers())

function shareContent(writeContent) {
  return sharing.shareFile({ name: "Crème.txt", mimeType: "text/plain", writeContent })
}

async function shareChunks(chunks) {
  await shareContent(async (write) => {
    for (const chunk of chunks) await write(chunk)
  })
  return new File(shareAsync.mock.lastCall[0])
}

test("text and byte chunks are written in order", async () => {
  const file = await shareChunks(["Crème", Uint8Array.of(32), "", "½"])
  expect(await file.text()).toBe("Crème ½")
})

test.each([
  [1, true],
  [25, false],
])("at a share %i hours later, the earlier file exists: %s", async (hourCount, expected) => {
  const file = await shareChunks(["first"])
  jest.useFakeTimers({ now: Date.now() + hourCount * HOUR_MS })
  await shareChunks(["second"])
  expect(file.exists).toBe(expected)
})

test("a file that could not be written is not shared", async () => {
  const result = await shareContent(() => Promise.reject(new Error("ENOSPC")))
  expect(result).toEqual({ kind: "storage-full" })
  expect(shareAsync).not.toHaveBeenCalled()
})

test("a document past the limit is refused before it is rendered", async () => {
  const writeHtml = (write) => write("x".repeat(printer.maxHtmlLength + 1))
  expect(await sharing.shareDocument({ title: "Book", writeHtml })).toEqual({ kind: "too-large" })
  expect(printToFileAsync).not.toHaveBeenCalled()
})

test.each([
  ["ERR_PRINT_INCOMPLETE", "cancelled"],
  ["ERR_PRINTING_JOB_FAILED", "failed"],
])("the print error %s is reported as %s", async (code, expectedKind) => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }))
  expect(await printer.printHtml("<p>Scones</p>")).toEqual({ kind: expectedKind })
})
