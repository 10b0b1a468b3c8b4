import { Panel, Separator } from "@/components/Panel"
import { RadioChips } from "@/components/RadioChips"
import { Text } from "@/components/Text"
import { useChangeSettings, useSetting } from "@/hooks/useSettings"
import { t } from "@/i18n"
import { SETTING_OPTIONS } from "@/stores/settingsStore"
import type { ReactElement } from "react"

export function ReadingSettings(): ReactElement {
  const changeSettings = useChangeSettings()
  return (
    <Panel heading={t("settings.reading")}>
      <RadioChips
        label={t("settings.textSize.label")}
        options={SETTING_OPTIONS.textSize}
        value={useSetting("textSize")}
        getOptionLabel={(option) => t(`settings.textSize.${option}`)}
        onChange={(textSize) => changeSettings({ textSize })}
      />
      <Separator />
      <RadioChips
        label={t("settings.appearance.label")}
        options={SETTING_OPTIONS.appearance}
        value={useSetting("appearance")}
        getOptionLabel={(option) => t(`settings.appearance.${option}`)}
        onChange={(appearance) => changeSettings({ appearance })}
      />
      <Separator />
      <RadioChips
        label={t("settings.measurementSystem.label")}
        options={SETTING_OPTIONS.measurementSystem}
        value={useSetting("measurementSystem")}
        getOptionLabel={(option) => t(`settings.measurementSystem.${option}`)}
        onChange={(measurementSystem) => changeSettings({ measurementSystem })}
      />
      <Text variant="small" color="textMuted">
        {t("settings.measurementHelp")}
      </Text>
    </Panel>
  )
}
