import type { IconName } from "./Icon"

export interface Choice {
  label: string
  icon: IconName
  onSelect: () => void
}

export interface ChoiceSheetProps {
  title: string
  choices: Choice[]
  /** Called on Cancel, and before the selected choice's `onSelect`. */
  onClose: () => void
}
