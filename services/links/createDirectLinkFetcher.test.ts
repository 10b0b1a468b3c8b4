import { expect, test, vi } from "vitest"
import { createDirectLinkFetcher } from "./createDirectLinkFetcher"

const REQUEST = { url: "https://a.example/" }

function createRedirectingFetch(location: string) {
  return vi.fn(async () => new Response(null, { status: 302, headers: { location } }))
}

test.each(["http://192.168.1.1/", "file:///pie.html"])(
  "a redirect to %s is not followed",
  async (location) => {
    const fetchUrl = createRedirectingFetch(location)
    expect(await createDirectLinkFetcher(fetchUrl).fetchLink(REQUEST)).toEqual({
      kind: "forbidden-url",
    })
    expect(fetchUrl).toHaveBeenCalledOnce()
  },
)

test("a redirect loop ends in an error", async () => {
  const links = createDirectLinkFetcher(createRedirectingFetch("/again"))
  expect(await links.fetchLink(REQUEST)).toEqual({ kind: "http-error", status: 302 })
})
