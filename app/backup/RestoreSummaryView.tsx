import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { RestoreSummary } from "@/services/backup/restoreBackup"
import type { ReactElement } from "react"

function formatCounts(summary: RestoreSummary, names: (keyof RestoreSummary)[]): string {
  return names
    .filter((name) => summary[name] > 0)
    .map((name) => t(`backup.restore.counts.${name}`, { count: summary[name] }))
    .join(" ")
}

export function RestoreSummaryView({ summary }: { summary: RestoreSummary }): ReactElement {
  const navigation = useAppNavigation()
  const changes = formatCounts(summary, ["addedCount", "updatedCount", "trashedCount"])
  const problems = formatCounts(summary, [
    "damagedRecordCount",
    "missingImageCount",
    "newerFormatCount",
  ])
  return (
    <MessageView
      drawing="recipeBox"
      heading={t(problems ? "backup.restore.partlyDone" : "backup.restore.done")}
      message={changes || problems ? changes : t("backup.restore.unchanged")}
    >
      {problems ? <Banner tone="error" message={problems} /> : null}
      <Button
        variant="primary"
        label={t("backup.restore.finish")}
        onPress={() => navigation.popTo("Home", { screen: "Recipes" })}
      />
      {summary.trashedCount > 0 && (
        <Button label={t("settings.trash.title")} onPress={() => navigation.replace("Trash")} />
      )}
    </MessageView>
  )
}
