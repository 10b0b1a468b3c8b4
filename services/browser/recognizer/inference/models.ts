import { InferenceSession, Tensor, env } from "onnxruntime-web/wasm"
import { ASSET_NAMES } from "../assetNames"
import type { FloatTensor } from "../messages"
import { type Alphabet, parseAlphabet } from "./decodeCharacters"

export interface Models {
  detection: InferenceSession
  recognition: InferenceSession
  fraction: InferenceSession
  alphabet: Alphabet
}

function getAssetUrl(name: string): string {
  return new URL(name, self.location.href).href
}

function createSession(name: string): Promise<InferenceSession> {
  // A memory pattern is cached for each input shape, and nearly every line has a new width.
  return InferenceSession.create(getAssetUrl(name), { enableMemPattern: false })
}

async function fetchAlphabet(): Promise<Alphabet> {
  const response = await fetch(getAssetUrl(ASSET_NAMES.dictionary))
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}`)
  return parseAlphabet(await response.text())
}

export async function loadModels(): Promise<Models> {
  env.wasm.numThreads = 1
  env.wasm.wasmPaths = { wasm: getAssetUrl(ASSET_NAMES.runtime) }
  return {
    detection: await createSession(ASSET_NAMES.detectionModel),
    recognition: await createSession(ASSET_NAMES.recognitionModel),
    fraction: await createSession(ASSET_NAMES.fractionModel),
    alphabet: await fetchAlphabet(),
  }
}

/** Runs a model that has one input and one output. */
export async function runModel(
  session: InferenceSession,
  input: FloatTensor,
): Promise<FloatTensor> {
  const outputs = await session.run({ [session.inputNames[0]]: new Tensor(input.data, input.dims) })
  const { data, dims } = outputs[session.outputNames[0]]
  return { data: data as Float32Array, dims }
}
