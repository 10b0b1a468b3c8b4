import { encodeJpeg } from "./encodeJpeg"
import type { JpegRequest } from "./encodeJpegInWorker"

self.onmessage = async ({ data: [source, ...options] }: MessageEvent<JpegRequest>) => {
  self.postMessage(await encodeJpeg(new Blob([source as BlobPart]), ...options).catch(() => null))
}
