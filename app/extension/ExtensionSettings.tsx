import { Button } from "@/components/Button"
import { Panel } from "@/components/Panel"
import { Text } from "@/components/Text"
import { useServices } from "@/hooks/useAppContext"
import { t } from "@/i18n"
import { type ReactElement, useState } from "react"
import { InstallSteps } from "./InstallSteps"

export function ExtensionSettings(): ReactElement {
  const { handoffs } = useServices()
  const [showsSteps, setShowsSteps] = useState(false)
  return (
    <Panel heading={t("extension.heading")}>
      <Text>{t("extension.summary")}</Text>
      {handoffs ? (
        <Button
          icon={showsSteps ? "chevron-up" : "extension-puzzle-outline"}
          label={t(showsSteps ? "extension.install.hide" : "extension.install.show")}
          aria-expanded={showsSteps}
          onPress={() => setShowsSteps(!showsSteps)}
        />
      ) : (
        <Text>{t("extension.install.onComputer")}</Text>
      )}
      {showsSteps && <InstallSteps />}
    </Panel>
  )
}
