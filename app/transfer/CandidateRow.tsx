import { CheckboxRow } from "@/components/CheckboxRow"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import { formatDuration } from "@/i18n/formatDuration"
import { fitDraftToLimits } from "@/kitchen/recipe/draft"
import { getTotalMinutes } from "@/kitchen/recipe/recipe"
import { listContentLines } from "@/kitchen/recipe/sections"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View } from "react-native"
import type { SelectableCandidate } from "./useImportSelection"

interface CandidateRowProps {
  candidate: SelectableCandidate
  onChange: (id: string, isSelected: boolean) => void
}

export function CandidateRow({ candidate, onChange }: CandidateRowProps): ReactElement {
  const { id, isSelected, isDuplicate, readImage, pages } = candidate
  const draft = fitDraftToLimits(candidate.draft)
  const ingredientCount = listContentLines(draft.ingredients).length
  const totalMinutes = getTotalMinutes(draft)
  const details = [
    ingredientCount > 0 && t("transfer.ingredientCount", { count: ingredientCount }),
    totalMinutes && formatDuration(totalMinutes).replaceAll(" ", "\u00a0"),
    readImage && t("transfer.hasImage"),
    pages.length > 0 && t("transfer.pageCount", { count: pages.length }),
  ].filter(Boolean)

  return (
    <View style={$card(useTheme())}>
      <CheckboxRow isChecked={isSelected} onChange={(isChecked) => onChange(id, isChecked)}>
        <Text variant="bodyBold">{draft.title}</Text>
        {details.length > 0 && (
          <Text variant="small" color="textMuted">
            {details.join(" · ")}
          </Text>
        )}
        {isDuplicate && (
          <Text variant="small" color="accent">
            {t("transfer.duplicate")}
          </Text>
        )}
      </CheckboxRow>
    </View>
  )
}

const $card = defineStyle(({ colors, spacing, radii }) => ({
  marginBottom: spacing.xs,
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xxs,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.card,
}))
