import type { ReactElement } from "react"
import { Chip } from "./Chip"
import { Column, Row } from "./Flex"
import { Text } from "./Text"

interface RadioChipsProps<Option extends string> {
  label: string
  options: readonly Option[]
  value: Option
  getOptionLabel: (option: Option) => string
  onChange: (option: Option) => void
}

export function RadioChips<Option extends string>(props: RadioChipsProps<Option>): ReactElement {
  const { label, options, value, getOptionLabel, onChange } = props
  return (
    <Column gap="xs">
      <Text variant="bodyBold">{label}</Text>
      <Row wraps gap="xs" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Column>
  )
}
