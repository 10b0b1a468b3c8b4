import { writeBundle } from "@/kitchen/exchange/bundle/writeBundle"
import { collectText } from "@/kitchen/text/writeChunk"
import { formatHandoffFragment } from "@/services/browser/extension/handoffFragment"
import { decode } from "base64-arraybuffer"
import { encodeJpegBase64 } from "../page/loadPageImage"
import type { Clip } from "./clip"

/** Firefox opens no longer URL. Chrome's limit is twice this. */
const MAX_URL_LENGTH = 1024 * 1024
const REDUCED_IMAGE_DIMENSION = 800

async function formatClipUrl(appUrl: string, { id, fields, imageBase64 }: Clip): Promise<string> {
  const source = {
    // The writer reads an image only for a recipe that has an `imageRef`, which it does not write.
    recipes: [{ ...fields, imageRef: id }],
    categories: [],
    includesNotes: true,
    includesPages: false,
    createId: () => id,
    reportProgress: async () => {},
    readImageBase64: async () => imageBase64,
  }
  const json = await collectText((write) => writeBundle(source, write))
  return appUrl + formatHandoffFragment({ kind: "bundle", json })
}

/** The app's address with `clip` in its fragment, which a browser sends to no server. */
export async function buildClipUrl(appUrl: string, clip: Clip): Promise<string> {
  const url = await formatClipUrl(appUrl, clip)
  if (url.length <= MAX_URL_LENGTH || !clip.imageBase64) return url
  const imageBase64 = await encodeJpegBase64(decode(clip.imageBase64), REDUCED_IMAGE_DIMENSION)
  return formatClipUrl(appUrl, { ...clip, imageBase64 })
}
