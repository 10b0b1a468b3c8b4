// A browser resizes the page for its keyboard and scrolls the focused field into view by itself.
export {
  ScrollView as FormScrollView,
  View as KeyboardFooter,
  View as KeyboardInsetView,
} from "react-native"
