import { deserializeLinkReply } from "@/services/links/linkMessages"
import { expect, onTestFinished, test, vi } from "vitest"
import { startRelayServer } from "./server"

const APP_ORIGIN = "http://app.test"
const REQUEST_BODY = JSON.stringify({ url: "https://a.example/" })

async function postToRelay(headers: Record<string, string>, body: string) {
  const fetchUpstream = vi.fn(async () => new Response(Uint8Array.of(0, 255)))
  const relay = await startRelayServer(APP_ORIGIN, fetchUpstream)
  onTestFinished(relay.close)
  return { response: await fetch(relay.origin, { method: "POST", headers, body }), fetchUpstream }
}

test("relays a link's bytes to the dev app", async () => {
  const { response } = await postToRelay({ Origin: APP_ORIGIN }, REQUEST_BODY)
  expect(deserializeLinkReply(await response.json())).toMatchObject({
    bytes: Uint8Array.of(0, 255),
  })
})

test.each<Record<string, string>>([{ Origin: "http://other.test" }, {}])(
  "fetches nothing for the headers %j",
  async (headers) => {
    const { response, fetchUpstream } = await postToRelay(headers, REQUEST_BODY)
    expect(response.status).toBe(403)
    expect(fetchUpstream).not.toHaveBeenCalled()
  },
)

test("rejects a malformed request", async () => {
  const { response } = await postToRelay({ Origin: APP_ORIGIN }, "{")
  expect(response.status).toBe(400)
})
