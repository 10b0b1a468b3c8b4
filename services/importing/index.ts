// The readers are large, so callers load this module with `import()`.
export { importLink } from "./importLink"
export { interpretText } from "./interpretText"
