import type { TextModel } from "../../contracts/textModel"

/** Apple's Foundation Models (iOS 26). The package throws on import on Android, so it loads lazily. */
export const appleTextModel: TextModel = {
  // The context holds 4,096 tokens of 3 to 4 characters, including the reply.
  maxInputLength: 7000,
  async getStatus() {
    const { AppleFoundationModels } = await import("@react-native-ai/apple")
    return { kind: AppleFoundationModels.isAvailable() ? "available" : "unavailable" }
  },
  async generateText({ instructions, input, schema }) {
    const { AppleFoundationModels } = await import("@react-native-ai/apple")
    const parts = await AppleFoundationModels.generateText(
      [
        { role: "system", content: instructions },
        { role: "user", content: input },
      ],
      { schema },
    )
    return parts.map((part) => (part.type === "text" ? part.text : "")).join("")
  },
}
