import { expect, it } from "vitest"
import withoutMlKitTelemetry from "./withoutMlKitTelemetry"

async function applyPlugin(modResults) {
  const config = withoutMlKitTelemetry({ name: "Butterdish", slug: "butterdish" })
  return (await config.mods.android.manifest({ ...config, modResults, modRequest: {} })).modResults
}

const buildManifest = () => ({
  manifest: { $: {}, application: [{ $: { "android:name": ".MainApplication" } }] },
})

it("marks the uploader's services and receiver for removal", async () => {
  const [{ service, receiver }] = (await applyPlugin(buildManifest())).manifest.application
  const removedNames = [...service, ...receiver]
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(({ $ }) => $["android:name"].split(".").at(-1))
  expect(removedNames).toEqual([
    "TransportBackendDiscovery",
    "JobInfoSchedulerService",
    "AlarmManagerSchedulerBroadcastReceiver",
  ])
})

it("changes nothing when applied again", async () => {
  expect(await applyPlugin(await applyPlugin(buildManifest()))).toEqual(
    await applyPlugin(buildManifest()),
  )
})
