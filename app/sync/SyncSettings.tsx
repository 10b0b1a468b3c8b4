import { LiveText } from "@/components/LiveText"
import { Panel } from "@/components/Panel"
import { SwitchRow } from "@/components/SwitchRow"
import { Text } from "@/components/Text"
import { showToast } from "@/components/Toasts"
import { useAppStore, useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { createSyncStore } from "@/stores/syncStore"
import { type ReactElement, useEffect } from "react"
import { SyncDetails } from "./SyncDetails"
import { useConnectDrive } from "./useConnectDrive"

function SyncControls(): ReactElement {
  const { preferences, engine, loadEngine } = useAppStore(createSyncStore, (state) => state)
  const { reportWrite } = useNotices()
  const [connectDrive, isConnecting] = useConnectDrive()
  const [disconnectDrive] = useAsyncAction(async () => {
    if (engine && reportWrite(await engine.disconnect())) showToast(t("sync.turnedOff"))
  })

  // A browser allows the sign-in popup only straight from the click, so its code loads beforehand.
  useEffect(() => void loadEngine().catch(console.error), [loadEngine])

  return (
    <>
      <SwitchRow
        label={t("sync.toggle")}
        help={t("sync.toggleHelp")}
        value={preferences.isEnabled || isConnecting}
        disabled={!engine || isConnecting}
        onChange={(isOn) => (isOn ? connectDrive() : disconnectDrive())}
      />
      {isConnecting && <LiveText>{t("sync.connecting")}</LiveText>}
      {preferences.isEnabled ? (
        <SyncDetails />
      ) : (
        <Text variant="small" color="textMuted">
          {t("sync.privacy")}
        </Text>
      )}
    </>
  )
}

export function SyncSettings(): ReactElement {
  const { driveAccess } = useServices()
  return (
    <Panel heading={t("sync.heading")} gap="sm">
      {driveAccess ? <SyncControls /> : <Text>{t("sync.notSetUp")}</Text>}
    </Panel>
  )
}
