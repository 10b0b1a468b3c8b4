export function ResumeScanBanner(): null {
  return null
}
