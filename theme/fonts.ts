import { PlaypenSans_600SemiBold } from "@expo-google-fonts/playpen-sans/600SemiBold"
import { SpaceGrotesk_500Medium } from "@expo-google-fonts/space-grotesk/500Medium"
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold"
import Ionicons from "@expo/vector-icons/Ionicons"
import { loadAsync } from "expo-font"
import { fontFamilies } from "./typography"

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.display]: PlaypenSans_600SemiBold,
    [fontFamilies.regular]: SpaceGrotesk_500Medium,
    [fontFamilies.bold]: SpaceGrotesk_700Bold,
    ...Ionicons.font,
  })
}
