export function SyncScheduler(): null {
  return null
}
