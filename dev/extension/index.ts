import { startBackground } from "@/extension/background/startBackground"
import { TEST_CLIENT_ID, getTestEndpoints } from "../drive/testClient"

startBackground({
  appUrl: process.env.DEV_APP_URL,
  clientId: TEST_CLIENT_ID,
  endpoints: getTestEndpoints(String(process.env.DEV_DRIVE_ORIGIN)),
})
