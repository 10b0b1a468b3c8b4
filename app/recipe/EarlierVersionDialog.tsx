import { Button } from "@/components/Button"
import { Dialog } from "@/components/Dialog"
import { Column } from "@/components/Flex"
import { RecipeCover } from "@/components/RecipeCover"
import { Text } from "@/components/Text"
import { useAppContext } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { formatTimestamp } from "@/i18n/formatTimestamp"
import { formatYield } from "@/i18n/formatYield"
import { type Recipe, listRawIngredients } from "@/kitchen/recipe/recipe"
import { discardEarlierVersion, promoteEarlierVersion } from "@/services/records/recipeWrites"
import type { ReactElement } from "react"

interface EarlierVersionDialogProps {
  recipe: Recipe
  onClose: () => void
}

export function EarlierVersionDialog({ recipe, onClose }: EarlierVersionDialogProps): ReactElement {
  const { records } = useAppContext()
  const { reportWrite } = useNotices()
  const [version] = recipe.earlierVersions
  const [applyChoice] = useAsyncAction(async (writeChoice: typeof promoteEarlierVersion) => {
    reportWrite(await writeChoice(records, recipe.id, version.rev))
    onClose()
  })
  const sections = [
    { heading: t("common.ingredients"), text: listRawIngredients(version).join("\n") },
    { heading: t("common.steps"), text: version.steps.join("\n\n") },
    { heading: t("common.notes"), text: version.notes },
  ].filter((section) => section.text !== "")
  const summary = {
    heading: version.title,
    text: Object.values(formatYield(version, 1)).join("\n"),
  }

  return (
    <Dialog title={t("recipe.earlier.title")} onClose={onClose}>
      <Text variant="small" color="textMuted">
        {t("recipe.earlier.savedAt", { date: formatTimestamp(version.updatedAt) })}
      </Text>
      {version.imageRef !== recipe.imageRef && (
        <RecipeCover recipe={version} width="100%" height={160} />
      )}
      {[summary, ...sections].map(({ heading, text }, index) => (
        <Column key={index} gap="xxs">
          <Text variant="bodyBold" color="accent" headingLevel={3}>
            {heading}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
      <Button
        variant="primary"
        label={t("recipe.earlier.restore")}
        onPress={() => applyChoice(promoteEarlierVersion)}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t("recipe.earlier.dismiss")}
        onPress={() => applyChoice(discardEarlierVersion)}
      />
      <Button label={t("common.close")} onPress={onClose} />
    </Dialog>
  )
}
