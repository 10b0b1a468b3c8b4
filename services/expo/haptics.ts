import { ImpactFeedbackStyle, impactAsync } from "expo-haptics"
import type { Haptics } from "../contracts/cooking"

export const haptics: Haptics = {
  playTap: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(console.error),
}
