import { startLoopbackServer } from "@/scripts/support/loopbackServer"
import type { RequestListener } from "node:http"
import { gzipSync } from "node:zlib"
import { expect, onTestFinished, test, vi } from "vitest"
import { MAX_LINK_BYTES, fetchWithinLimits } from "./fetchWithinLimits"

async function startServer(listener: RequestListener) {
  const server = await startLoopbackServer(listener)
  onTestFinished(server.close)
  return `${server.origin}/`
}

test("a request with a body is a POST, and its reply is returned whole", async () => {
  const url = await startServer((request, response) => {
    response.setHeader("Content-Type", "text/plain").write(`${request.method} `)
    request.pipe(response)
  })
  expect(await fetchWithinLimits(fetch, { url, body: "pie" })).toEqual({
    kind: "ok",
    url,
    contentType: "text/plain",
    bytes: new TextEncoder().encode("POST pie"),
  })
})

test("the timeout covers the body", async () => {
  const url = await startServer((_request, response) => response.write("<html>"))
  expect(await fetchWithinLimits(fetch, { url }, { timeoutMs: 200 })).toEqual({ kind: "timeout" })
})

test("aborting the signal cancels the request", async () => {
  const controller = new AbortController()
  const url = await startServer(() => controller.abort())
  expect(await fetchWithinLimits(fetch, { url }, { signal: controller.signal })).toEqual({
    kind: "cancelled",
  })
})

test.each<[string, RequestListener]>([
  [
    "declared",
    (_request, response) => response.setHeader("Content-Length", MAX_LINK_BYTES + 1).write("a"),
  ],
  ["unfinished", (_request, response) => response.write(Buffer.alloc(MAX_LINK_BYTES + 1))],
  [
    "compressed",
    (_request, response) =>
      response
        .setHeader("Content-Encoding", "gzip")
        .end(gzipSync(Buffer.alloc(MAX_LINK_BYTES + 1))),
  ],
])("a %s body over the size limit is refused", async (_name, listener) => {
  const url = await startServer(listener)
  expect(await fetchWithinLimits(fetch, { url })).toEqual({ kind: "too-large" })
})

test("a dropped connection is a network error", async () => {
  const url = await startServer((_request, response) => response.destroy())
  expect(await fetchWithinLimits(fetch, { url })).toEqual({ kind: "network-error" })
})

test("no cookies are sent", async () => {
  const fetchUrl = vi.fn(async () => new Response(""))
  await fetchWithinLimits(fetchUrl, { url: "https://a.example/" })
  expect(fetchUrl).toHaveBeenCalledWith(
    "https://a.example/",
    expect.objectContaining({ credentials: "omit" }),
  )
})

test.each(["file:///pie.html", "data:text/html,pie", "pie"])("%s is not fetched", async (url) => {
  const fetchUrl = vi.fn()
  expect(await fetchWithinLimits(fetchUrl, { url })).toEqual({ kind: "forbidden-url" })
  expect(fetchUrl).not.toHaveBeenCalled()
})

test("the timeout holds where a read ignores the abort", async () => {
  const fetchUrl = async () => new Response(new ReadableStream())
  const reply = await fetchWithinLimits(fetchUrl, { url: "https://a.example/" }, { timeoutMs: 10 })
  expect(reply).toEqual({ kind: "timeout" })
})
