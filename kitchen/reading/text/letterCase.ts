const MINOR_WORD_PATTERN =
  /^(?:a|an|and|at|for|in|of|on|or|the|to|with|à|al|alla|au|con|de|del|di|du|en|et|la|mit|und)$/

export function startsLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text)
}

export function isUpperCase(text: string): boolean {
  return /\p{Lu}{2}/u.test(text) && !/(?!ß)\p{Ll}/u.test(text)
}

export function isTitleCase(text: string): boolean {
  return text
    .split(" ")
    .every((word, index) => !startsLowerCase(word) || (index > 0 && MINOR_WORD_PATTERN.test(word)))
}

export function capitalizeText(text: string): string {
  return text.replace(/\p{L}/u, (letter) => letter.toUpperCase())
}

export function toTitleCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^ /-]+/g, (word, offset: number) =>
      offset > 0 && MINOR_WORD_PATTERN.test(word) ? word : capitalizeText(word),
    )
}
