import type { ReactElement } from "react"
import { Row } from "./Flex"
import { Icon } from "./Icon"
import { LiveText } from "./LiveText"

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null
  return (
    <Row gap="xs">
      <Icon name="alert-circle" color="danger" />
      <LiveText role="alert" color="danger">
        {message}
      </LiveText>
    </Row>
  )
}
