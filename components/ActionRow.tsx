import { useLayout } from "@/hooks/useLayout"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { Column, Row } from "./Flex"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface ActionRowProps {
  icon: IconName
  label: string
  help?: string
  onPress: () => void
  disabled?: boolean
}

/** One pressable row of a `Panel`, as in Settings. */
export function ActionRow({ icon, label, help, ...rest }: ActionRowProps): ReactElement {
  const theme = useTheme()
  const { isCompact } = useLayout()
  return (
    <Touchable {...rest} style={$row(theme)}>
      <Row>
        {!isCompact && <Icon name={icon} />}
        <Column fills gap="xxxs">
          <Text variant="bodyBold" color={isCompact ? "accent" : "text"}>
            {label}
          </Text>
          {help ? (
            <Text variant="small" color="textMuted">
              {help}
            </Text>
          ) : null}
        </Column>
        {!isCompact && <Icon name="chevron-forward" color="outline" />}
      </Row>
    </Touchable>
  )
}

const $row = defineStyle(({ spacing, radii, controlHeight }) => ({
  justifyContent: "center",
  minHeight: controlHeight,
  marginHorizontal: -spacing.xs,
  paddingHorizontal: spacing.xs,
  borderRadius: radii.control,
}))
