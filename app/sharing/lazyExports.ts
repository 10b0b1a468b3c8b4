// One browser chunk. As separate chunks, the page builder that they share would load at start-up.
export { saveBackup } from "@/services/backup/saveBackup"
export { RestoreScreen } from "../backup/RestoreScreen"
export { PrintScreen } from "./PrintScreen"
export { ShareScreen } from "./ShareScreen"
