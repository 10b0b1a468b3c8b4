// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules"
import { startApp } from "@/app/startApp"
import { createNativeServices } from "@/services/native"
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen"

void preventAutoHideAsync()
startApp(createNativeServices(), hideSplashScreen)
