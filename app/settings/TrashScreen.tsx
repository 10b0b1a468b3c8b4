import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { MessageView } from "@/components/MessageView"
import { Panel } from "@/components/Panel"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { showToast } from "@/components/Toasts"
import { useAppContext } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import { useTrashEntries } from "@/hooks/useTrashEntries"
import { t } from "@/i18n"
import { formatTimestamp } from "@/i18n/formatTimestamp"
import { restoreRecipe } from "@/services/records/recipeWrites"
import { TRASH_RETENTION_DAYS } from "@/services/records/trash"
import type { ReactElement } from "react"

export function TrashScreen(): ReactElement {
  const context = useAppContext()
  const entries = useTrashEntries()
  const { reportWrite } = useNotices()
  const [restoreEntry] = useAsyncAction(async (id: string, title: string) => {
    const result = await restoreRecipe(context, id)
    if (reportWrite(result)) showToast(t("settings.trash.restored", { title }))
  })

  return (
    <Screen title={t("settings.trash.title")}>
      <Text color="textMuted">{t("settings.trash.help", { days: TRASH_RETENTION_DAYS })}</Text>
      {entries?.length === 0 && (
        <MessageView drawing="recipeBox" heading={t("settings.trash.empty")} />
      )}
      <Column>
        {entries?.map(({ id, deletedAt, version: { title } }) => (
          <Panel key={id} gap="xs">
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            <Text variant="small" color="textMuted">
              {t("settings.trash.deletedAt", { date: formatTimestamp(deletedAt) })}
            </Text>
            <Button
              icon="arrow-undo-outline"
              label={t("settings.trash.restore")}
              aria-label={t("settings.trash.restoreLabel", { title })}
              onPress={() => restoreEntry(id, title)}
            />
          </Panel>
        ))}
      </Column>
    </Screen>
  )
}
