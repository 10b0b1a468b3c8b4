import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { Screen } from "@/components/Screen"
import { t } from "@/i18n"
import type { ReactElement } from "react"
import type { RefusalReason } from "./useImportContents"
import { usePickFiles } from "./usePickFiles"

function getRefusalHeading(reason: RefusalReason): string {
  switch (reason) {
    case "newer-version":
      return t("transfer.refusal.update")
    case "too-large":
    case "storage-full":
      return t("transfer.refusal.tooBig")
    case "encrypted":
    case "too-deep":
    case "unreadable":
    case "wrong-encoding":
      return t("transfer.refusal.notRead")
    default:
      return t("transfer.refusal.notABundle")
  }
}

/** The Import Preview with no recipes to show: after a refusal, or after a browser reload. */
export function ChooseFileScreen({ reason }: { reason?: RefusalReason }): ReactElement {
  const pickFiles = usePickFiles()
  return (
    <Screen title={t("transfer.title")}>
      <MessageView
        drawing={reason ? "spill" : "envelope"}
        heading={reason ? getRefusalHeading(reason) : t("transfer.choose.heading")}
        message={reason ? t(`transfer.reasons.${reason}`) : t("transfer.choose.message")}
      >
        <Button
          variant="primary"
          label={t(reason ? "transfer.choose.another" : "transfer.choose.submit")}
          onPress={pickFiles}
        />
      </MessageView>
    </Screen>
  )
}
