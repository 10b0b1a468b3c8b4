import { createInstance } from "i18next"
import { en } from "./en"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const instance = createInstance()
void instance.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings are rendered as text. Code that builds HTML escapes the result itself.
  interpolation: { escapeValue: false },
})

export const t = instance.t
