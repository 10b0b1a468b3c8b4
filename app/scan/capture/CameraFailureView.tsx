import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import type { ReactElement, ReactNode } from "react"
import { Linking, Platform } from "react-native"

interface CameraFailureViewProps {
  status: "denied" | "unavailable"
  onRetry: () => void
  /** The button that opens the photo library. */
  children: ReactNode
}

export function CameraFailureView(props: CameraFailureViewProps): ReactElement {
  const { status, onRetry, children } = props
  // A page cannot open the browser's settings, so it says where they are.
  const settingsOption =
    Platform.OS === "web" ? (
      <Text color="textMuted" isCentered>
        {t("scan.camera.browserSettings")}
      </Text>
    ) : (
      <Button label={t("common.openSettings")} onPress={() => Linking.openSettings()} />
    )
  return (
    <MessageView
      drawing="camera"
      heading={t(`scan.camera.${status}.heading`)}
      message={t(`scan.camera.${status}.message`)}
    >
      {children}
      {status === "denied" && settingsOption}
      <Button label={t("common.tryAgain")} onPress={onRetry} />
    </MessageView>
  )
}
