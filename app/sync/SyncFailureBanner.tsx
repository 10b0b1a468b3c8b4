import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { useAppStore } from "@/hooks/useAppContext"
import { t } from "@/i18n"
import type { SyncFailureKind } from "@/services/sync/syncStatus"
import { createSyncStore } from "@/stores/syncStore"
import type { ReactElement } from "react"
import { useConnectDrive } from "./useConnectDrive"

export function needsSignIn(failure: SyncFailureKind | undefined): boolean {
  return failure === "token-expired" || failure === "unauthorized"
}

export function SyncFailureBanner({ failure }: { failure: SyncFailureKind }): ReactElement {
  const [connectDrive, isConnecting] = useConnectDrive()
  const isRoutine = failure === "offline" || failure === "token-expired"
  return (
    <Banner
      tone={isRoutine ? "info" : "error"}
      title={t(`sync.failureTitle.${isRoutine ? failure : "other"}`)}
      message={t(`sync.failure.${failure}`)}
    >
      {needsSignIn(failure) && (
        <Button label={t("sync.reconnect")} disabled={isConnecting} onPress={connectDrive} />
      )}
    </Banner>
  )
}

/** For All Recipes. It shows only the failures that last until the user acts. */
export function SyncAttentionBanner(): ReactElement | null {
  const failure = useAppStore(createSyncStore, (state) =>
    state.preferences.isEnabled ? state.failure : undefined,
  )
  const needsAttention = needsSignIn(failure) || failure === "drive-full"
  return failure && needsAttention ? <SyncFailureBanner failure={failure} /> : null
}
