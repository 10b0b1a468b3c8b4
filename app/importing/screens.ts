// One browser chunk, so that the parts which these screens share do not load at start.
export { LinkImportScreen } from "./LinkImportScreen"
export { PasteTextScreen } from "./PasteTextScreen"
