import type { TextVariant } from "@/theme/typography"
import type { ReactElement } from "react"
import { Text } from "./Text"

export function StepText({ text, variant }: { text: string; variant?: TextVariant }): ReactElement {
  return <Text variant={variant}>{text}</Text>
}
