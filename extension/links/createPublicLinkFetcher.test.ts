import { describe, expect, it, vi } from "vitest"
import { createPublicLinkFetcher } from "./createPublicLinkFetcher"

const START_URL = "https://recipes.example/start"

function createRedirectingFetch(location: string) {
  return vi.fn(async (url: string) =>
    url === START_URL
      ? new Response(null, { status: 302, headers: { location } })
      : new Response("ok"),
  )
}

describe.each([
  "http://localhost/",
  "http://127.0.0.1:8080/",
  "http://2130706433/",
  "http://[::1]/",
  "http://192.168.0.1/",
  "http://printer.local/",
  "file:///recipes.txt",
  "ftp://recipes.example/",
])("%s", (url) => {
  it("is not requested directly", async () => {
    const fakeFetch = vi.fn()
    const reply = await createPublicLinkFetcher(fakeFetch).fetchLink({ url })
    expect(reply).toEqual({ kind: "forbidden-url" })
    expect(fakeFetch).not.toHaveBeenCalled()
  })

  it("is not requested after a redirect", async () => {
    const fakeFetch = createRedirectingFetch(url)
    const reply = await createPublicLinkFetcher(fakeFetch).fetchLink({ url: START_URL })
    expect(reply).toEqual({ kind: "forbidden-url" })
    expect(fakeFetch).toHaveBeenCalledTimes(1)
  })
})

it("follows a redirect to another public host", async () => {
  const fetcher = createPublicLinkFetcher(createRedirectingFetch("https://other.example/"))
  const reply = await fetcher.fetchLink({ url: START_URL })
  expect(reply).toMatchObject({ kind: "ok", url: "https://other.example/" })
})
