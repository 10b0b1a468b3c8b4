import type { SectionLine } from "@/kitchen/recipe/sections"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { Text } from "./Text"

/** The heading above `line`, where the line is the first of its section. */
export function SectionHeading({ line }: { line: SectionLine }): ReactElement | null {
  const theme = useTheme()
  if (!line.startsSection) return null
  return (
    <Text variant="bodyBold" color="accent" headingLevel={3} style={$heading(theme)}>
      {line.heading}
    </Text>
  )
}

const $heading = defineStyle(({ spacing }) => ({ marginTop: spacing.xs }))
