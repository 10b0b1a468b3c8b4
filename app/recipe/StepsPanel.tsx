import { Banner } from "@/components/Banner"
import { Column, Row } from "@/components/Flex"
import { Panel } from "@/components/Panel"
import { SectionHeading } from "@/components/SectionHeading"
import { StepText } from "@/components/StepText"
import { Text } from "@/components/Text"
import { useCookingProgress } from "@/hooks/useCookingProgress"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { listContentLines } from "@/kitchen/recipe/sections"
import { defineStyle, useTheme } from "@/theme"
import { Fragment, type ReactElement } from "react"

export function StepsPanel({ recipe }: { recipe: Recipe }): ReactElement {
  const theme = useTheme()
  const { scaleFactor } = useCookingProgress(recipe)
  const StepContainer = useLayout().isCompact ? Column : Row
  return (
    <Panel heading={t("common.steps")}>
      {scaleFactor !== 1 && <Banner message={t("recipe.scale.stepsNote")} />}
      {listContentLines(recipe.steps).map((line, stepIndex) => (
        <Fragment key={line.index}>
          <SectionHeading line={line} />
          <StepContainer gap="xs" style={$step(theme)}>
            <Text variant="heading" color="accent" style={$numeral(theme)}>
              {stepIndex + 1}
            </Text>
            <StepText text={line.text} />
          </StepContainer>
        </Fragment>
      ))}
    </Panel>
  )
}

const $step = defineStyle(() => ({ alignItems: "flex-start" }))

const $numeral = defineStyle(({ type }) => ({
  flexShrink: 0,
  minWidth: type.heading.fontSize * 1.3,
  marginTop: -3,
}))
