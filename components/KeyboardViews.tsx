import type { ReactElement, Ref } from "react"
import type { ScrollView, ScrollViewProps, ViewProps } from "react-native"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

const CARET_CLEARANCE = 120

export type FormScrollViewProps = ScrollViewProps & { ref?: Ref<ScrollView> }

/** Keeps the focused field above the keyboard and above a `KeyboardFooter`. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  )
}

/** Moves up with the keyboard. */
export function KeyboardFooter(props: ViewProps): ReactElement {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />
}

/** Shrinks to the space above the keyboard. */
export function KeyboardInsetView(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />
}
