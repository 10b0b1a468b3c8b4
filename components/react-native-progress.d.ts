// The package documents this subpath, which leaves out its SVG-based shapes, but has no types for it.
declare module "react-native-progress/Bar" {
  export { Bar as default } from "react-native-progress"
}
