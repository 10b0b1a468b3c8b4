import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import type { ReactElement } from "react"
import { ActionRow } from "./ActionRow"
import { Button } from "./Button"
import { Dialog } from "./Dialog"
import { Column } from "./Flex"
import type { ChoiceSheetProps } from "./choiceSheetProps"

/** A named dialog whose rows grow with the text, neither of which the action sheet offers on web. */
export function ChoiceSheet({ title, choices, onClose }: ChoiceSheetProps): ReactElement {
  return (
    <Dialog title={title} onClose={onClose}>
      <Column gap={useLayout().isCompact ? "lg" : "xxs"}>
        {choices.map(({ label, icon, onSelect }, index) => (
          <ActionRow
            key={index}
            label={label}
            icon={icon}
            onPress={() => {
              onClose()
              onSelect()
            }}
          />
        ))}
      </Column>
      <Button label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  )
}
