export function ExtensionSettings(): null {
  return null
}
