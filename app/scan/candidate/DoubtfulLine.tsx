import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { t } from "@/i18n"
import { changeIngredient, confirmIngredient } from "@/kitchen/scan/draftEdits"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { DoubtfulLineTools } from "../DoubtfulLineTools"
import type { CandidateControls } from "./useCandidate"

const MAX_LINE_LENGTH = 500

interface DoubtfulLineProps {
  controls: CandidateControls
  index: number
}

/** An ingredient line that can be corrected in place. */
export function DoubtfulLine({ controls, index }: DoubtfulLineProps): ReactElement {
  const { draft, pages, changeDraft } = controls
  const text = draft.ingredients[index]

  function changeText(changedText: string): void {
    changeDraft(changeIngredient(draft, index, changedText.replace(/\n/g, " ")))
  }

  return (
    <Column gap="xs" style={$line(useTheme())}>
      <Text variant="bodyBold" color="warning">
        {t("common.checkThis")}
      </Text>
      <TextField
        multiline
        hidesLabel
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        label={t("editor.ingredients.row", { number: index + 1 })}
        autoCapitalize="none"
        maxLength={MAX_LINE_LENGTH}
        value={text}
        onChangeText={changeText}
      />
      <DoubtfulLineTools
        text={text}
        region={draft.ingredientRegions?.[index] ?? undefined}
        pages={pages}
        onChangeText={changeText}
      />
      <Button
        icon="checkmark"
        label={t("editor.lines.confirm")}
        onPress={() => changeDraft(confirmIngredient(draft, index))}
      />
    </Column>
  )
}

const $line = defineStyle(({ colors, spacing, radii }) => ({
  marginHorizontal: -spacing.xs,
  padding: spacing.xs,
  borderRadius: radii.control,
  backgroundColor: colors.warningSurface,
}))
