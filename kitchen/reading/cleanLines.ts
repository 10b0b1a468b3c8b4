export const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/
// U+200C and U+200D stay, because Persian words and emoji sequences need them.
const INVISIBLE_PATTERN =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g
// Deleting a zero-width space between "1" and "1/2" would change the amount.
const HIDDEN_DIGIT_GAP_PATTERN = /(\d)[\u200b\u2060-\u2064](?=\d[/⁄])/g
/** Any whitespace other than one space. It matches far less often than `\s+`, and so is faster. */
export const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S ]/g
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/g
// The private-use range holds the Symbol and Wingdings bullets of text copied from Word.
const BULLET_PATTERN =
  /^(?:[•‣⁃∙·■-◿☐-☒✓✔✅❏-❒➢➤→★☆♦❖⬜🔸🔹\uf020-\uf0ff]\ufe0f?|\[[ xX]?\]|[*+](?= |$)|\*(?=[^*]+$)|[-–—](?![-–—])|o(?= \d)) ?/u
const MAX_BULLET_COUNT = 3
const STEP_WORD = "step|schritt|[ée]tape|paso|passo|stap|steg|trinn?|krok"
const STEP_NUMBER_PATTERN = new RegExp(
  [
    `^(?:${STEP_WORD}) ?#?\\d{1,2}(?: ?(?:of|/) ?\\d{1,2})?(?: ?[.):–—-]+ ?| |$)`,
    "^step (?:one|two|three|four|five|six|seven|eight|nine|ten)(?: ?[.):–—-] ?|$)",
    "^\\(?\\d{1,2}(?:\\.?\\) ?|\\.- ?|[.:](?: |$|(?=\\p{L})))",
    "^\\d{1,2} ?[–—-] (?=\\p{L})",
    "^(?:\\d\\ufe0f?\\u20e3|[①-⑳❶-❿])[.)]? ?",
  ].join("|"),
  "iu",
)
const SENTENCE_END_PATTERN = /[.!?…。！？]["'”’)\]]{0,3}$/
const CAPITAL_START_PATTERN = /^["'“‘(¡¿]?\p{Lu}/u
// Abbreviations that a capitalised word can follow within a sentence: "2 Tbsp. Dijon mustard".
const ABBREVIATION_PATTERN =
  /^\(?(?:[\d¼-¾⅐-⅞/.-]{0,6}(?:t|tb(?:sps?|ls?p?|s)?|tsps?|oz|lbs?|pt|qt)|\d?c|pkg|pkt|fl|lg|sm|med|doz|approx|ca|no|st|dr|mrs?|ms|vs|e\.g|i\.e|z\.b|bzw|evtl|ggf)\.$/i
// Where letter case gives no evidence, these words show that a full stop ended an abbreviation.
const CONTINUATION_WORD_PATTERN = /^(?:or|and|at|for|until|till|per|more|longer|oven|pan|thick)$/i

/** Normalises to NFC, removes invisible characters and collapses whitespace to single spaces. */
export function tidyLine(line: string): string {
  // Most lines are single-spaced printable ASCII, which the replacements below do not change.
  if (!/[^ -~]| {2}/.test(line)) return line.trim()
  return line
    .replace(HIDDEN_DIGIT_GAP_PATTERN, "$1 ")
    .replace(INVISIBLE_PATTERN, "")
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize("NFKC"))
    .normalize("NFC")
    .replace(IRREGULAR_SPACE_PATTERN, " ")
    .trim()
}

/** Splits `text` at every kind of line break and tidies each line. Blank lines are kept. */
export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN).map(tidyLine)
}

/** Removes the leading bullets and tick boxes of a tidied line. */
export function stripBullet(line: string): string {
  let text = line
  for (let count = 0; count < MAX_BULLET_COUNT; count++) text = text.replace(BULLET_PATTERN, "")
  return text
}

/** Removes a leading "1.", "2)" or "Step 3:" from a tidied line. "1.5 cups" is unchanged. */
export function stripStepNumber(line: string): string {
  return line.replace(STEP_NUMBER_PATTERN, "")
}

/** True when `text` ends in sentence punctuation that is not the full stop of an abbreviation. */
export function endsSentence(text: string): boolean {
  return (
    SENTENCE_END_PATTERN.test(text.slice(-4)) &&
    !ABBREVIATION_PATTERN.test(text.slice(text.lastIndexOf(" ") + 1))
  )
}

/** Splits a tidied paragraph into sentences. An abbreviation such as "Tbsp." ends none. */
export function splitSentences(paragraph: string): string[] {
  const words = paragraph.split(" ")
  const isCaseless = !/(?:^|\. )\p{Lu}\p{Ll}/u.test(paragraph)
  const startsSentence = (word: string, previousWord: string): boolean => {
    if (/^\d/.test(word)) return /^\d+[.)]$/.test(word) || /^\p{L}{5,}\.$/u.test(previousWord)
    if (!isCaseless) return CAPITAL_START_PATTERN.test(word)
    return /^\p{L}/u.test(word) && !CONTINUATION_WORD_PATTERN.test(word)
  }
  const sentences: string[] = []
  let startIndex = 0
  words.forEach((word, index) => {
    const isListNumber = index === startIndex && /^\d+\.$/.test(word)
    const isBoundary =
      index === words.length - 1 ||
      (!isListNumber && endsSentence(word) && startsSentence(words[index + 1], word))
    if (!isBoundary) return
    sentences.push(words.slice(startIndex, index + 1).join(" "))
    startIndex = index + 1
  })
  return sentences.filter(Boolean)
}
