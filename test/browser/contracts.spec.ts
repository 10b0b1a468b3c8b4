import { CONTRACT_CASES } from "@/test/contracts"
import { build } from "esbuild"
import { expect, test } from "./support/fixtures"

let contractScript: string

test.beforeAll(async () => {
  // These options resolve the Expo packages as Metro does for the web.
  const { outputFiles } = await build({
    entryPoints: ["test/contracts/browserEntry.ts"],
    bundle: true,
    write: false,
    globalName: "contracts",
    alias: { "react-native": "react-native-web" },
    resolveExtensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".js"],
    define: { __DEV__: "false", global: "globalThis", "process.env": '{ "EXPO_OS": "web" }' },
  })
  contractScript = outputFiles[0].text
})

for (const [caseIndex, { name, expected }] of CONTRACT_CASES.entries()) {
  test(name, async ({ page }) => {
    await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }))
    await page.goto("blank")
    await page.addScriptTag({ content: contractScript })
    expect(await page.evaluate(`contracts.runCase(${caseIndex})`)).toEqual(expected)
  })
}
