export function SyncSettings(): null {
  return null
}
