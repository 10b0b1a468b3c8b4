import { type Voice, VoiceQuality, getAvailableVoicesAsync, speak, stop } from "expo-speech"
import type { Speech } from "../contracts/cooking"

const SPEECH_RATE = 0.9
/** Apple lists its joke and robotic voices, such as "Bubbles", among the natural ones. */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(?:speech\.synthesis|eloquence)\./

/** Each criterion outweighs all those after it. */
function scoreVoice(voice: Voice): number {
  const criteria = [
    !NOVELTY_VOICE_PATTERN.test(voice.identifier),
    "isDefault" in voice && voice.isDefault === true,
    voice.language.replace("_", "-") === new Intl.DateTimeFormat().resolvedOptions().locale,
    /^en.(?:GB|US)/.test(voice.language),
    voice.quality === VoiceQuality.Enhanced,
  ]
  return criteria.reduce((score, isMet) => score * 2 + Number(isMet), 0)
}

export function createSpeech(isLocalVoice: (voice: Voice) => boolean): Speech {
  return {
    async findLocalVoice() {
      const [best] = (await getAvailableVoicesAsync())
        .filter((voice) => /^en(?:$|[-_])/.test(voice.language) && isLocalVoice(voice))
        .map((voice) => ({ id: voice.identifier, score: scoreVoice(voice) }))
        .sort((first, second) => second.score - first.score)
      return best?.id
    },
    speak: (text, voiceId) => speak(text, { voice: voiceId, rate: SPEECH_RATE }),
    stop: () => void stop().catch(console.error),
  }
}
