// 60 code points are at most 240 bytes of UTF-8, which leaves room for an extension within 255.
const MAX_STEM_LENGTH = 60
const DEFAULT_STEM = "Butterdish"
// Path separators, characters that Windows or a file URI reserves, and invisible characters.
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|%#[\]{}^`\p{Cc}\p{Cf}\p{Cs}]/gu
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i

/** A name for `title` that is one valid path segment on every platform. */
export function buildFileName(title: string, extension: string): string {
  const text = title.normalize("NFC").replace(UNSAFE_CHARACTER_PATTERN, " ")
  const words = text.split(/\s|\.{2,}/).filter((word) => word !== "" && word !== ".")
  const stem = [...words.join(" ")]
    .slice(0, MAX_STEM_LENGTH)
    .join("")
    .replace(/^\.|[. ]{1,3}$/g, "")
    .replace(WINDOWS_DEVICE_PATTERN, "$1_")
  return `${stem || DEFAULT_STEM}.${extension}`
}
