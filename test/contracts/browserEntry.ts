import { createBrowserImageStore } from "@/services/browser/images/imageStore"
import { createBrowserStorage } from "@/services/browser/storage"
import { temporaryFiles } from "@/services/browser/transfer/temporaryFiles"
import { CONTRACT_CASES } from "."

async function encodeImage(width: number, height: number) {
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext("2d").fillRect(0, 0, width, height)
  return (await canvas.convertToBlob()).bytes()
}

export function runCase(caseIndex: number) {
  const services = { storage: createBrowserStorage(), images: createBrowserImageStore() }
  return CONTRACT_CASES[caseIndex].run({ ...services, temporaryFiles, encodeImage })
}
