import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { Separator } from "@/components/Panel"
import { ProgressBar } from "@/components/ProgressBar"
import { Text } from "@/components/Text"
import { showToast } from "@/components/Toasts"
import { useAppStore } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { t } from "@/i18n"
import { formatTimestamp } from "@/i18n/formatTimestamp"
import type { SyncProgress, SyncReport } from "@/services/sync/syncStatus"
import { createSyncStore } from "@/stores/syncStore"
import type { ReactElement } from "react"
import { SyncFailureBanner, needsSignIn } from "./SyncFailureBanner"

/** A smaller transfer ends before its progress could be read. */
const MIN_PROGRESS_COUNT = 25

/** Failures, skipped files and arrivals each have a message of their own. */
function isUneventful({ failure, skipReasons, addedTitles, updatedTitles }: SyncReport): boolean {
  return !failure && skipReasons.length + addedTitles.length + updatedTitles.length === 0
}

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="xxxs">
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Text>{value}</Text>
    </Column>
  )
}

function ProgressRow({ phase, completedCount, totalCount }: SyncProgress): ReactElement {
  const label = t(`sync.progress.${phase}`, { completedCount, totalCount })
  return (
    <Column gap="xs">
      <LiveText>{label}</LiveText>
      <ProgressBar label={label} progress={completedCount / totalCount} />
    </Column>
  )
}

/** The account, the state of the last pass and "Sync now". Shown while sync is turned on. */
export function SyncDetails(): ReactElement {
  const { preferences, engine, isSyncing, progress, failure, waitingCount, lastReport } =
    useAppStore(createSyncStore, (state) => state)
  const [syncNow, isRequested] = useAsyncAction(async () => {
    const report = await engine?.requestSync()
    if (report && isUneventful(report)) showToast(t("sync.upToDate"))
  })
  const { account, lastSyncAt } = preferences
  const skipReasons = lastReport?.skipReasons ?? []
  const invalidCount = skipReasons.filter((reason) => reason === "invalid").length
  const isBusy = isSyncing || isRequested

  return (
    <>
      <Separator />
      {account && <DetailRow label={t("sync.account")} value={account.email} />}
      <DetailRow
        label={t("sync.lastSync")}
        value={lastSyncAt ? formatTimestamp(lastSyncAt) : t("sync.neverSynced")}
      />
      {failure && waitingCount > 0 && (
        <DetailRow
          label={t("sync.waiting")}
          value={t("sync.changeCount", { count: waitingCount })}
        />
      )}
      {failure && <SyncFailureBanner failure={failure} />}
      {skipReasons.includes("newer-format") && (
        <Banner message={t("common.failure.newerRecords")} />
      )}
      {invalidCount > 0 && <Banner message={t("sync.invalidFiles", { count: invalidCount })} />}
      {progress && progress.totalCount >= MIN_PROGRESS_COUNT && <ProgressRow {...progress} />}
      {!needsSignIn(failure) && (
        <Button
          icon="sync-outline"
          label={t(isBusy ? "sync.syncing" : "sync.syncNow")}
          onPress={syncNow}
        />
      )}
    </>
  )
}
