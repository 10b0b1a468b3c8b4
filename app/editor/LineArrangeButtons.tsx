import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { t } from "@/i18n"
import type { ReactElement } from "react"

interface LineArrangeButtonsProps {
  /** The accessible name of the row. */
  line: string
  index: number
  lineCount: number
  onMove: (targetIndex: number) => void
  onRemove: () => void
}

export function LineArrangeButtons(props: LineArrangeButtonsProps): ReactElement {
  const { line, index, lineCount, onMove, onRemove } = props
  const moves = [
    { name: "up", targetIndex: index - 1 },
    { name: "down", targetIndex: index + 1 },
  ] as const
  return (
    <Row wraps gap="xxs">
      {moves.map(({ name, targetIndex }) => (
        <Button
          key={name}
          variant="plain"
          icon={`arrow-${name}`}
          label={t(`editor.lines.${name}`)}
          aria-label={t(`editor.lines.${name}Label`, { line })}
          disabled={targetIndex < 0 || targetIndex >= lineCount}
          onPress={() => onMove(targetIndex)}
        />
      ))}
      <Button
        variant="plain"
        icon="trash-outline"
        label={t("common.remove")}
        aria-label={t("editor.lines.removeLabel", { line })}
        onPress={onRemove}
      />
    </Row>
  )
}
