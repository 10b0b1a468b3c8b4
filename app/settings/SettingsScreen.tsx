import { ActionRow } from "@/components/ActionRow"
import { Dedication } from "@/components/Dedication"
import { Panel, Separator } from "@/components/Panel"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import { TRASH_RETENTION_DAYS } from "@/services/records/trash"
import type { ReactElement } from "react"
import { BackupSettings } from "../backup/BackupSettings"
import { ExtensionSettings } from "../extension/ExtensionSettings"
import { SyncSettings } from "../sync/SyncSettings"
import { OpenFileRow } from "../transfer/OpenFileRow"
import { ReadingSettings } from "./ReadingSettings"
import { SamplesRow } from "./SamplesRow"

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Screen title={t("navigation.Settings")} leading="menu">
      <ReadingSettings />
      <SyncSettings />
      <BackupSettings />
      <Panel heading={t("settings.library")} gap="sm">
        <OpenFileRow />
        <Separator />
        <ActionRow
          icon="arrow-undo-outline"
          label={t("settings.trash.title")}
          help={t("settings.trash.help", { days: TRASH_RETENTION_DAYS })}
          onPress={() => navigation.navigate("Trash")}
        />
        <Separator />
        <SamplesRow />
      </Panel>
      <ExtensionSettings />
      <Panel heading={t("settings.about")}>
        <Dedication />
        <Text>{t("settings.privacy")}</Text>
      </Panel>
    </Screen>
  )
}
