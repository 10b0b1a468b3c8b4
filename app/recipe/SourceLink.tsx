import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { getSourceHost } from "@/kitchen/recipe/getSourceHost"
import { spacing } from "@/theme/metrics"
import type { ReactElement } from "react"
import { Linking, type ViewStyle } from "react-native"

/** Only an http or https address can be opened. Any other source is displayed as text. */
export function SourceLink({ sourceUrl }: { sourceUrl: string }): ReactElement {
  const { showError } = useNotices()
  const host = getSourceHost(sourceUrl)
  if (!host) return <Text color="textMuted">{t("recipe.source", { host: sourceUrl })}</Text>
  return (
    <Button
      variant="plain"
      icon="open-outline"
      label={t("recipe.source", { host })}
      onPress={() => Linking.openURL(sourceUrl).catch(() => showError(t("recipe.sourceFailed")))}
      style={$link}
    />
  )
}

const $link: ViewStyle = { alignSelf: "flex-start", marginLeft: -spacing.xs }
