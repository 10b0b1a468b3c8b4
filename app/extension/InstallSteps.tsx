import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { Text } from "@/components/Text"
import { EXTENSION_ARCHIVE_NAME, EXTENSION_STORE_URLS } from "@/config/extensionConfig"
import { useServices } from "@/hooks/useAppContext"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { Linking } from "react-native"

const STORE_STEPS = ["store"] as const
const UNPACKED_STEPS = ["download", "unzip", "openExtensions", "loadUnpacked"] as const

function InstallButtons(): ReactElement {
  const { chrome: chromeUrl, firefox: firefoxUrl } = EXTENSION_STORE_URLS
  return (
    <Row wraps gap="xs">
      <Button
        icon="download-outline"
        label={t(chromeUrl ? "extension.install.getForChrome" : "extension.install.download")}
        onPress={() => void Linking.openURL(chromeUrl || EXTENSION_ARCHIVE_NAME)}
      />
      {firefoxUrl ? (
        <Button
          icon="download-outline"
          label={t("extension.install.getForFirefox")}
          onPress={() => void Linking.openURL(firefoxUrl)}
        />
      ) : null}
    </Row>
  )
}

export function InstallSteps(): ReactElement {
  const theme = useTheme()
  const { driveAccess } = useServices()
  const StepContainer = useLayout().isCompact ? Column : Row
  const steps = [
    ...(EXTENSION_STORE_URLS.chrome ? STORE_STEPS : UNPACKED_STEPS),
    "pin",
    "connect",
    driveAccess ? "chooseOptions" : "allowLinks",
  ] as const
  return (
    <Column role="list">
      {steps.map((step, index) => (
        <StepContainer key={step} role="listitem" gap="xs" style={$step(theme)}>
          <Text variant="heading" color="accent" style={$numeral(theme)}>
            {index + 1}
          </Text>
          <Column gap="xs" style={$instruction(theme)}>
            <Text selectable>{t(`extension.install.steps.${step}`)}</Text>
            {index === 0 && <InstallButtons />}
          </Column>
        </StepContainer>
      ))}
    </Column>
  )
}

const $step = defineStyle(() => ({ alignItems: "baseline" }))

const $numeral = defineStyle(({ type }) => ({ flexShrink: 0, minWidth: type.heading.fontSize }))

const $instruction = defineStyle(() => ({ flexShrink: 1, maxWidth: "100%" }))
