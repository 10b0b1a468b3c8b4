import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { Screen } from "@/components/Screen"
import { ScreenTitle } from "@/components/ScreenTitle"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useColumnStyle } from "@/hooks/useColumnStyle"
import { t } from "@/i18n"
import type { ScanSource } from "@/services/scan/importScan"
import type { PagePlacement } from "@/stores/scanStore"
import { defineStyle, useTheme } from "@/theme"
import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useRef, useState } from "react"
import { ScrollView, View, type ViewStyle, useWindowDimensions } from "react-native"
import { CameraFailureView } from "./CameraFailureView"
import { CameraPreview } from "./CameraPreview"
import type { CameraHandle, CameraStatus } from "./cameraPreviewProps"

interface CameraScreenProps {
  title: string
  /** Offers "Back of the last card", which is disabled where this is false. */
  canJoinPrevious?: boolean
  onCapture: (source: ScanSource, placement: PagePlacement) => Promise<unknown>
  /** Offered in place of a camera that cannot be used. */
  libraryButton: ReactNode
  actions?: ReactNode
  /** Displayed above the buttons. */
  children?: ReactNode
}

export function CameraScreen(props: CameraScreenProps): ReactElement {
  const { title, canJoinPrevious, onCapture, libraryButton, actions, children } = props
  const theme = useTheme()
  const columnStyle = useColumnStyle("wide")
  const { width, height } = useWindowDimensions()
  const cameraRef = useRef<CameraHandle>(null)
  const [status, setStatus] = useState<CameraStatus>("starting")
  // The camera is off while another screen covers this one.
  const isFocused = useIsFocused()
  if (!isFocused && status === "ready") setStatus("starting")

  const [capturePage, isCapturing] = useAsyncAction(async (placement: PagePlacement) => {
    const picture = await cameraRef.current?.capturePhoto()
    if (picture) await onCapture(picture, placement).finally(picture.release)
  })

  if (status === "denied" || status === "unavailable") {
    return (
      <Screen title={title}>
        <CameraFailureView status={status} onRetry={() => setStatus("starting")}>
          {libraryButton}
        </CameraFailureView>
      </Screen>
    )
  }

  const isLandscape = width > height
  const canCapture = status === "ready" && !isCapturing
  return (
    <Screen width="wide" scrolls={false} actions={actions}>
      <ScrollView contentContainerStyle={[columnStyle, $content(theme), isLandscape && $landscape]}>
        {!isLandscape && <ScreenTitle title={title} />}
        <View style={$preview(theme)}>
          {isFocused && <CameraPreview ref={cameraRef} onStatusChange={setStatus} />}
        </View>
        <Column gap="xs" style={isLandscape && $sideControls(theme)}>
          {isLandscape && <ScreenTitle title={title} />}
          {children}
          <Button
            variant="primary"
            icon="camera"
            label={t("scan.camera.capture")}
            disabled={!canCapture}
            onPress={() => capturePage({})}
          />
          {canJoinPrevious !== undefined && (
            <Button
              icon="copy-outline"
              label={t("scan.camera.captureBack")}
              disabled={!canCapture || !canJoinPrevious}
              onPress={() => capturePage({ joinsPrevious: true })}
            />
          )}
        </Column>
      </ScrollView>
    </Screen>
  )
}

const $content = defineStyle(({ spacing }) => ({
  flexGrow: 1,
  gap: spacing.sm,
  paddingBottom: spacing.md,
}))

const $landscape: ViewStyle = { flexDirection: "row" }

const $preview = defineStyle(({ radii }) => ({
  flex: 1,
  minHeight: 200,
  overflow: "hidden",
  borderRadius: radii.card,
  backgroundColor: "black",
}))

const $sideControls = defineStyle(({ textScale }) => ({
  justifyContent: "center",
  width: 300 * textScale,
  maxWidth: "52%",
}))
