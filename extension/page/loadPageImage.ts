import { canFollowLink } from "@/kitchen/links/canFollowLink"
import { encodeJpeg } from "@/services/browser/images/encodeJpeg"
import { MAX_IMAGE_DIMENSION } from "@/services/contracts/images"
import { runWithTimeout } from "@/services/drive/runWithTimeout"
import { MAX_LINK_BYTES } from "@/services/links/fetchWithinLimits"
import { decode, encode } from "base64-arraybuffer"
import { linkFetcher } from "../links/linkFetcher"
import { hasLinkPermission } from "../links/permissions"
import { fetchImageInPage } from "./injectedFunctions"
import { runInTab } from "./runInTab"

const IMAGE_TIMEOUT_MS = 8000

/** Resolves to undefined where `bytes` is not an image. */
export async function encodeJpegBase64(
  bytes: ArrayBuffer,
  maxDimension: number,
): Promise<string | undefined> {
  const jpeg = await encodeJpeg(new Blob([bytes]), maxDimension).catch(() => undefined)
  return jpeg && encode(await jpeg.blob.arrayBuffer())
}

async function fetchImage(
  tabId: number,
  url: string,
  signal: AbortSignal,
): Promise<ArrayBuffer | undefined> {
  const base64 = await runInTab(tabId, fetchImageInPage, [url, MAX_LINK_BYTES, IMAGE_TIMEOUT_MS])
  if (base64) return decode(base64)
  // Only the optional permission can read an image on another origin that sends no CORS header.
  if (!(await hasLinkPermission())) return undefined
  const reply = await linkFetcher.fetchLink({ url }, signal)
  return reply.kind === "ok" ? new Uint8Array(reply.bytes).buffer : undefined
}

/** Resolves to a base64 JPEG, or to undefined where the browser cannot fetch `imageUrl` in time. */
export async function loadPageImage(
  tabId: number,
  imageUrl: string | undefined,
  pageUrl: string,
): Promise<string | undefined> {
  if (!imageUrl || !canFollowLink(imageUrl, pageUrl)) return undefined
  const result = await runWithTimeout(IMAGE_TIMEOUT_MS, (signal) =>
    fetchImage(tabId, imageUrl, signal),
  )
  return result instanceof ArrayBuffer ? encodeJpegBase64(result, MAX_IMAGE_DIMENSION) : undefined
}
