// Letters that Unicode normalisation does not decompose, and typographic apostrophes.
const REPLACEMENTS: Record<string, string> = {
  ø: "o",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ð: "d",
  đ: "d",
  þ: "th",
  ł: "l",
  ı: "i",
  "’": "'",
  "‘": "'",
}
const REPLACEABLE_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g")

/** Lower-cases `text` and removes its accents, for comparison and search. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase()
  if (!/[^ -~\n]/.test(lowerCaseText)) return lowerCaseText
  return lowerCaseText
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(REPLACEABLE_PATTERN, (character) => REPLACEMENTS[character])
}
