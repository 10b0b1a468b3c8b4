/** The image refs in serialised data of any shape, including damaged data and later formats. */
export function findImageRefs(serializedValue: string): string[] {
  if (!serializedValue.includes(".jpg")) return []
  return serializedValue.match(/[0-9a-f]{32}\.jpg/g) ?? []
}
