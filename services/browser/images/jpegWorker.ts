import { encodeJpeg } from "./encodeJpeg"

self.onmessage = async ({ data }: MessageEvent<Parameters<typeof encodeJpeg>>) => {
  self.postMessage(await encodeJpeg(...data).catch(() => null))
}
