import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { WaitingView } from "@/components/WaitingView"
import { useAppStore } from "@/hooks/useAppContext"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { useProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import { formatTimestamp } from "@/i18n/formatTimestamp"
import type { OpenedFile } from "@/services/contracts/transfer"
import { createBackupStore } from "@/stores/backupStore"
import { type ReactElement, useEffect } from "react"
import { RestoreSummaryView } from "./RestoreSummaryView"
import { usePickBackup } from "./usePickBackup"
import { useRestore } from "./useRestore"

function PickBackupView(props: { failureMessage?: string }): ReactElement {
  const { failureMessage } = props
  return (
    <MessageView
      drawing={failureMessage ? "spill" : "recipeBox"}
      heading={t(failureMessage ? "backup.restore.failureHeading" : "backup.restore.chooseHeading")}
      message={failureMessage ?? t("backup.restore.chooseMessage")}
    >
      <Button variant="primary" label={t("backup.restore.choose")} onPress={usePickBackup()} />
    </MessageView>
  )
}

function RestoreFileView({ file }: { file: OpenedFile }): ReactElement {
  const task = useProgressTask()
  const [state, runRestore] = useRestore(file, task)

  if (task.progress !== undefined) {
    const caption = t("backup.restore.restoring")
    return <WaitingView caption={caption} progress={task.progress} onCancel={task.cancelTask} />
  }
  if (state.kind === "opening") return <WaitingView caption={t("backup.restore.opening")} />
  if (state.kind === "restored") return <RestoreSummaryView summary={state.summary} />
  if (state.kind !== "ok") {
    return <PickBackupView failureMessage={t(`backup.restore.failure.${state.kind}`)} />
  }

  const { recipeCount, createdAt } = state.backup.manifest
  const recipes = t("common.recipeCount", { count: recipeCount })
  return (
    <MessageView
      drawing="recipeBox"
      heading={t("backup.restore.summary", { recipes })}
      message={t("backup.restore.savedAt", { date: formatTimestamp(createdAt) })}
    >
      <Button
        variant="primary"
        label={t("backup.restore.submit")}
        onPress={() => runRestore(state.backup)}
      />
      <Text variant="small" color="textMuted" isCentered>
        {t("backup.restore.help")}
      </Text>
    </MessageView>
  )
}

export function RestoreScreen({ navigation }: RouteProps<"Restore">): ReactElement {
  const source = useAppStore(createBackupStore, (state) => state.restoreSource)
  const setRestoreFile = useAppStore(createBackupStore, (state) => state.setRestoreFile)
  useEffect(
    () => navigation.addListener("beforeRemove", () => setRestoreFile(undefined)),
    [navigation, setRestoreFile],
  )
  return (
    <Screen title={t("backup.restore.title")}>
      {source ? <RestoreFileView key={source.key} file={source.file} /> : <PickBackupView />}
    </Screen>
  )
}
