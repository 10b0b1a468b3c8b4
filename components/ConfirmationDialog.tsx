import { useAppStore } from "@/hooks/useAppContext"
import { t } from "@/i18n"
import { createConfirmationStore } from "@/stores/confirmationStore"
import type { ReactElement } from "react"
import { Button } from "./Button"
import { Dialog } from "./Dialog"
import { Row } from "./Flex"
import { Text } from "./Text"

/** Displays the request made through `useConfirmation`. */
export function ConfirmationDialog(): ReactElement | null {
  const request = useAppStore(createConfirmationStore, (state) => state.pending)
  const answerRequest = useAppStore(createConfirmationStore, (state) => state.answerRequest)
  if (!request) return null
  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), isDestructive } = request
  return (
    <Dialog title={title} onClose={() => answerRequest(false)}>
      <Text>{message}</Text>
      <Row wraps>
        <Button grows label={cancelLabel} onPress={() => answerRequest(false)} />
        <Button
          grows
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          icon={isDestructive ? "trash-outline" : undefined}
          onPress={() => answerRequest(true)}
        />
      </Row>
    </Dialog>
  )
}
