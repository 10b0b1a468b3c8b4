import { defineStyle, useTheme } from "@/theme"
import type { SpacingName } from "@/theme/metrics"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Column } from "./Flex"
import { Text } from "./Text"

interface PanelProps {
  heading?: string
  gap?: SpacingName
  children: ReactNode
}

/** A white panel, under an optional heading. */
export function Panel({ heading, gap = "md", children }: PanelProps): ReactElement {
  const theme = useTheme()
  return (
    <Column gap="xs">
      {heading ? (
        <Text variant="heading" headingLevel={2}>
          {heading}
        </Text>
      ) : null}
      <Column gap={gap} style={$panel(theme)}>
        {children}
      </Column>
    </Column>
  )
}

export function Separator(): ReactElement {
  return <View style={$separator(useTheme())} />
}

const $panel = defineStyle(({ colors, spacing, radii }) => ({
  padding: spacing.md,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.card,
}))

const $separator = defineStyle(({ colors }) => ({ height: 1, backgroundColor: colors.hairline }))
