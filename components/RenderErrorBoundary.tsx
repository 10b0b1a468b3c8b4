import { t } from "@/i18n"
import { spacing } from "@/theme/metrics"
import { Component, type ReactElement, type ReactNode } from "react"
import { ScrollView, type ViewStyle } from "react-native"
import { Button } from "./Button"
import { MessageView } from "./MessageView"

interface FailureViewProps {
  message: string
  onRetry: () => void
  onBack?: () => void
}

export function FailureView({ message, onRetry, onBack }: FailureViewProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={$content}>
      <MessageView drawing="spill" heading={t("common.failure.heading")} message={message}>
        <Button variant="primary" label={t("common.tryAgain")} onPress={onRetry} />
        {onBack && <Button label={t("common.back")} onPress={onBack} />}
      </MessageView>
    </ScrollView>
  )
}

interface BoundaryState {
  hasFailed: boolean
}

export class RenderErrorBoundary extends Component<
  { onBack?: () => void; children: ReactNode },
  BoundaryState
> {
  state: BoundaryState = { hasFailed: false }

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true }
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return (
      <FailureView
        message={t("common.failure.render")}
        onRetry={() => this.setState({ hasFailed: false })}
        onBack={this.props.onBack}
      />
    )
  }
}

const $content: ViewStyle = { flexGrow: 1, justifyContent: "center", padding: spacing.lg }
