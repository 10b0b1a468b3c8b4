export function ResumeCookingBanner(): null {
  return null
}
