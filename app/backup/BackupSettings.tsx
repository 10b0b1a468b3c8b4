import { ActionRow } from "@/components/ActionRow"
import { Panel, Separator } from "@/components/Panel"
import { TaskProgress } from "@/components/TaskProgress"
import { Text } from "@/components/Text"
import { useAppStore } from "@/hooks/useAppContext"
import { useProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import { formatTimestamp } from "@/i18n/formatTimestamp"
import { createBackupStore } from "@/stores/backupStore"
import type { ReactElement } from "react"
import { usePickBackup } from "./usePickBackup"
import { useSaveBackup } from "./useSaveBackup"

export function BackupSettings(): ReactElement {
  const lastBackupAt = useAppStore(createBackupStore, (state) => state.lastBackupAt)
  const task = useProgressTask()
  const saveBackup = useSaveBackup(task)
  const pickBackup = usePickBackup()
  return (
    <Panel heading={t("backup.heading")} gap="sm">
      <Text>
        {lastBackupAt
          ? t("backup.lastBackup", { date: formatTimestamp(lastBackupAt) })
          : t("backup.noBackup")}
      </Text>
      <Separator />
      {task.progress === undefined ? (
        <ActionRow
          icon="archive-outline"
          label={t("backup.save")}
          help={t("backup.saveHelp")}
          onPress={saveBackup}
        />
      ) : (
        <TaskProgress caption={t("backup.saving")} task={task} />
      )}
      <Separator />
      <ActionRow
        icon="refresh-outline"
        label={t("backup.restore.title")}
        help={t("backup.restore.help")}
        onPress={pickBackup}
      />
    </Panel>
  )
}
