/** Markup that `buildHtml` made. Any plain string is text. */
export interface Html {
  readonly markup: string
}

/** `false` and `undefined` render as nothing, so that a template can hold a condition. */
type HtmlValue = Html | string | number | false | undefined | readonly HtmlValue[]

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

function renderValue(value: HtmlValue): string {
  if (value === false || value === undefined) return ""
  if (typeof value !== "object") return escapeText(String(value))
  return "markup" in value ? value.markup : value.map(renderValue).join("")
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join("") }
}

export function formatJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`
}
