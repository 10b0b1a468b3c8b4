import { ActionRow } from "@/components/ActionRow"
import { t } from "@/i18n"
import type { ReactElement } from "react"
import { usePickFiles } from "./usePickFiles"

export function OpenFileRow(): ReactElement {
  return (
    <ActionRow
      icon="folder-open-outline"
      label={t("transfer.openFile")}
      help={t("transfer.openFileHelp")}
      onPress={usePickFiles()}
    />
  )
}
