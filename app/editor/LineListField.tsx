import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { FieldError } from "@/components/FieldError"
import { Column, Row } from "@/components/Flex"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import type { RecipePage } from "@/kitchen/recipe/recipe"
import type { EditorLine, EditorValues, LineListName } from "@/validators/editorValues"
import { Fragment, type ReactElement, useState } from "react"
import { useFieldArray, useFormContext, useFormState } from "react-hook-form"
import type { ViewStyle } from "react-native"
import { LineArrangeButtons } from "./LineArrangeButtons"
import { LineRow } from "./LineRow"

interface LineListFieldProps {
  name: LineListName
  pages: RecipePage[]
}

/** Headings and ordinary rows are numbered separately. */
function listRowLabels(name: LineListName, lines: EditorLine[]): string[] {
  const counts = { heading: 0, row: 0 }
  return lines.map((line) => {
    const rowType = line.isHeading ? "heading" : "row"
    counts[rowType] += 1
    return t(`editor.${name}.${rowType}`, { number: counts[rowType] })
  })
}

export function LineListField({ name, pages }: LineListFieldProps): ReactElement {
  const { control, getValues } = useFormContext<EditorValues>()
  const { fields, insert, move, remove } = useFieldArray({ control, name })
  const error = useFormState({ control, name }).errors[name]
  const [isArranging, setIsArranging] = useState(false)
  const [focusIndex, setFocusIndex] = useState<number>()
  const [removed, setRemoved] = useState<{ index: number; line: EditorLine }>()
  const labels = listRowLabels(name, fields)

  function insertLines(index: number, lines: EditorLine[]): void {
    insert(index, lines, { shouldFocus: false })
    setFocusIndex(index + lines.length - 1)
  }

  function removeLine(index: number): void {
    const line = getValues(`${name}.${index}`)
    remove(index)
    if (line.text.trim() !== "") setRemoved({ index, line })
  }

  const undoBanner = removed && (
    <Banner message={t("editor.lines.removed", { text: removed.line.text })}>
      <Button
        label={t("common.undo")}
        onPress={() => {
          insertLines(Math.min(removed.index, fields.length), [removed.line])
          setRemoved(undefined)
        }}
      />
      <Button label={t("common.dismiss")} onPress={() => setRemoved(undefined)} />
    </Banner>
  )

  return (
    <Column gap="sm" role="group" aria-label={t(`common.${name}`)}>
      <Row wraps gap="xxxs" style={$header}>
        <Text variant="heading" headingLevel={2}>
          {t(`common.${name}`)}
        </Text>
        {(fields.length > 1 || isArranging) && (
          <Button
            variant="plain"
            label={t(isArranging ? "editor.lines.arranged" : "editor.lines.arrange")}
            onPress={() => setIsArranging(!isArranging)}
            style={$arrangeButton}
          />
        )}
      </Row>
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          {removed?.index === index && undoBanner}
          <Column gap="xxxs">
            <LineRow
              listName={name}
              index={index}
              label={labels[index]}
              pages={pages}
              autoFocus={index === focusIndex}
              onInsertLines={(lines) => insertLines(index + 1, lines)}
            />
            {isArranging && (
              <LineArrangeButtons
                line={labels[index]}
                index={index}
                lineCount={fields.length}
                onMove={(targetIndex) => move(index, targetIndex)}
                onRemove={() => removeLine(index)}
              />
            )}
          </Column>
        </Fragment>
      ))}
      {removed && removed.index >= fields.length && undoBanner}
      <FieldError message={error?.root?.message ?? error?.message} />
      <Row wraps gap="xs">
        <Button
          grows
          icon="add"
          label={t(`editor.${name}.add`)}
          onPress={() => insertLines(fields.length, [{ text: "", isHeading: false }])}
        />
        <Button
          grows
          variant="plain"
          label={t("editor.lines.addHeading")}
          onPress={() => insertLines(fields.length, [{ text: "", isHeading: true }])}
        />
      </Row>
    </Column>
  )
}

const $header: ViewStyle = { justifyContent: "space-between" }

const $arrangeButton: ViewStyle = { marginHorizontal: -8 }
