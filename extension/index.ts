import { GOOGLE_ENDPOINTS } from "@/services/drive/oauth"
import { startBackground } from "./background/startBackground"

startBackground({
  appUrl: process.env.EXTENSION_APP_URL,
  clientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  endpoints: GOOGLE_ENDPOINTS,
})
