export type TextModelStatus =
  | { kind: "available" }
  | { kind: "unavailable" }
  | {
      kind: "downloadable"
      /** Call it straight after the user's consent: a browser needs that click. Rejects on failure. */
      downloadModel(onProgress: (fraction: number) => void, signal: AbortSignal): Promise<void>
    }

export interface TextModelRequest {
  instructions: string
  input: string
  /** The JSON Schema of the reply. Not every model enforces it, so the caller validates the reply. */
  schema: Record<string, unknown>
}

/** The platform's on-device language model. */
export interface TextModel {
  /** The longest `input`, in characters, that leaves room for the instructions and the reply. */
  maxInputLength: number
  /** Never rejects. */
  getStatus(): Promise<TextModelStatus>
  /** Each request starts with an empty context. Rejects on failure. */
  generateText(request: TextModelRequest, signal: AbortSignal): Promise<string>
}
