import type { TextModel } from "../../contracts/textModel"

const MODEL_OPTIONS: LanguageModelCreateCoreOptions = {
  expectedInputs: [{ type: "text", languages: ["en"] }],
  expectedOutputs: [{ type: "text", languages: ["en"] }],
}

/** Chrome downloads its model when the first session is created. */
async function downloadModel(
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const session = await LanguageModel.create({
    ...MODEL_OPTIONS,
    signal,
    monitor: (monitor) =>
      monitor.addEventListener("downloadprogress", ({ loaded }) => onProgress(loaded)),
  })
  session.destroy()
}

/** Chrome's built-in model, through the Prompt API. */
export const chromeTextModel: TextModel = {
  maxInputLength: 8000,
  async getStatus() {
    if (typeof LanguageModel === "undefined") return { kind: "unavailable" }
    const kind = await LanguageModel.availability(MODEL_OPTIONS).catch(() => "unavailable" as const)
    return kind === "available" || kind === "unavailable"
      ? { kind }
      : { kind: "downloadable", downloadModel }
  },
  async generateText({ instructions, input, schema }, signal) {
    const session = await LanguageModel.create({
      ...MODEL_OPTIONS,
      signal,
      initialPrompts: [{ role: "system", content: instructions }],
    })
    try {
      return await session.prompt(input, { responseConstraint: schema, signal })
    } finally {
      session.destroy()
    }
  },
}
