// Load this module only with `import()`, so that fflate and the readers stay out of the start-up bundle.
export { createZipWriter } from "@/kitchen/exchange/backup/createZipWriter"
export { openBackup } from "@/kitchen/exchange/backup/openBackup"
export { readFiles } from "@/kitchen/exchange/readFiles"
export { importLink } from "./importing/importLink"
export { interpretText } from "./importing/interpretText"
export { classifyPage, isContinuationPage } from "@/kitchen/reading/photo/classifyPage"
export { reconcileBatch } from "@/kitchen/scan/reconcileBatch"
export { sendBlock } from "@/kitchen/scan/sendBlock"
