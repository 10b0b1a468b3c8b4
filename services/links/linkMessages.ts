// The JSON forms of a link request and its reply, for a fetcher that runs in another process.
import { isObject, isOptional, isString } from "@/kitchen/records/guards"
import { encodeBase64 } from "@/kitchen/text/encodeBase64"
import { decode } from "base64-arraybuffer"
import type { LinkFailure, LinkReply, LinkRequest } from "../contracts/links"

export type SerializedLinkReply =
  { kind: "ok"; url: string; contentType: string; base64: string } | LinkFailure

function isHeaderRecord(value: unknown): value is Record<string, string> {
  return isObject(value) && Object.values(value).every(isString)
}

export function isLinkRequest(value: unknown): value is LinkRequest {
  return (
    isObject(value) &&
    isString(value.url) &&
    isOptional(value.headers, isHeaderRecord) &&
    isOptional(value.body, isString)
  )
}

export function serializeLinkReply(reply: LinkReply): SerializedLinkReply {
  if (reply.kind !== "ok") return reply
  const { bytes, ...fields } = reply
  return { ...fields, base64: encodeBase64(bytes) }
}

export function deserializeLinkReply(reply: SerializedLinkReply): LinkReply {
  if (reply.kind !== "ok") return reply
  const { base64, ...fields } = reply
  return { ...fields, bytes: new Uint8Array(decode(base64)) }
}
