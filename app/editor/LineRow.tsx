import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { t } from "@/i18n"
import type { RecipePage } from "@/kitchen/recipe/recipe"
import { defineStyle, useTheme } from "@/theme"
import type { EditorLine, EditorValues, LineListName } from "@/validators/editorValues"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { DoubtfulLineTools } from "../scan/DoubtfulLineTools"
import { splitTypedLine } from "./splitTypedLine"

interface LineRowProps {
  listName: LineListName
  index: number
  label: string
  pages: RecipePage[]
  autoFocus: boolean
  onInsertLines: (lines: EditorLine[]) => void
}

export function LineRow(props: LineRowProps): ReactElement {
  const { listName, index, label, pages, autoFocus, onInsertLines } = props
  const theme = useTheme()
  const name = `${listName}.${index}` as const
  const { value: line, onChange } = useController<EditorValues, typeof name>({ name }).field

  function changeText(text: string): void {
    const [changedLine, ...insertedLines] = splitTypedLine(line, text, listName)
    onChange(changedLine)
    if (insertedLines.length > 0) onInsertLines(insertedLines)
  }

  const linePlaceholder = index === 0 ? t(`editor.${listName}.placeholder`) : undefined
  return (
    <Column gap="xs" style={line.isDoubtful && $doubtful(theme)}>
      {line.isDoubtful && (
        <Text variant="bodyBold" color="warning">
          {t("common.checkThis")}
        </Text>
      )}
      <TextField
        multiline
        label={line.isHeading ? t("editor.lines.heading") : label}
        aria-label={label}
        hidesLabel={listName === "ingredients" && !line.isHeading}
        placeholder={line.isHeading ? t("editor.lines.headingPlaceholder") : linePlaceholder}
        autoCapitalize={listName === "ingredients" && !line.isHeading ? "none" : "sentences"}
        autoFocus={autoFocus}
        value={line.text}
        onChangeText={changeText}
        style={line.isHeading && $heading(theme)}
      />
      {line.isDoubtful && (
        <>
          <DoubtfulLineTools
            text={line.text}
            region={line.region}
            pages={pages}
            onChangeText={changeText}
          />
          <Button
            icon="checkmark"
            label={t("editor.lines.confirm")}
            onPress={() => onChange({ ...line, isDoubtful: false })}
          />
        </>
      )}
    </Column>
  )
}

const $doubtful = defineStyle(({ colors, spacing, radii }) => ({
  padding: spacing.xs,
  borderRadius: radii.control,
  backgroundColor: colors.warningSurface,
}))

const $heading = defineStyle(({ colors, type }) => ({
  color: colors.accent,
  fontFamily: type.bodyBold.fontFamily,
}))
