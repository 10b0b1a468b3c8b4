import type { InferenceApi, InferenceRequest } from "../messages"
import { type Models, loadModels, runModel } from "./models"
import { readLine } from "./readLine"

let models: Models

const api: InferenceApi = {
  loadModels: async () => {
    models = await loadModels()
  },
  detectText: async (image) => (await runModel(models.detection, image)).data,
  readLine: (strip) => readLine(strip, models),
}

self.onmessage = ({ data }: MessageEvent<InferenceRequest>) => {
  // `reportError` raises the worker's error event, which rejects the caller's request.
  api[data.method](data.input as never).then((result) => self.postMessage(result), reportError)
}
