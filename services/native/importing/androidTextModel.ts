import type { TextModel } from "../../contracts/textModel"

/**
 * Gemini Nano, through ML Kit. expo-ai-kit reports a model that Android has not downloaded as
 * available, never starts a download, and turns every failure into an empty reply.
 */
export const androidTextModel: TextModel = {
  // Replies are limited to about 256 tokens, so each input must hold only a few steps.
  maxInputLength: 2500,
  async getStatus() {
    const { isAvailable } = await import("expo-ai-kit")
    return { kind: (await isAvailable()) ? "available" : "unavailable" }
  },
  async generateText({ instructions, input }) {
    const { sendMessage } = await import("expo-ai-kit")
    const { text } = await sendMessage([{ role: "user", content: input }], {
      systemPrompt: instructions,
    })
    if (text === "") throw new Error("expo-ai-kit returned an empty reply")
    return text
  },
}
