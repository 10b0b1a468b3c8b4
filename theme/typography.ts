export const fontFamilies = {
  display: "PlaypenSans-SemiBold",
  regular: "SpaceGrotesk-Medium",
  bold: "SpaceGrotesk-Bold",
}

export const MAX_TEXT_SCALE = 2

export interface TypeStyle {
  fontFamily: string
  fontSize: number
  lineHeight: number
}

// `maxSize` applies at MAX_TEXT_SCALE. Display sizes grow less than body text, as they do in the
// platforms' own text scaling, so that a title word still fits on a narrow phone.
const TYPE_SCALE = {
  title: { fontFamily: fontFamilies.display, size: 36, lineHeight: 48, maxSize: 46 },
  heading: { fontFamily: fontFamilies.display, size: 24, lineHeight: 34, maxSize: 40 },
  body: { fontFamily: fontFamilies.regular, size: 20, lineHeight: 30, maxSize: 40 },
  bodyBold: { fontFamily: fontFamilies.bold, size: 20, lineHeight: 28, maxSize: 40 },
  amount: { fontFamily: fontFamilies.bold, size: 26, lineHeight: 32, maxSize: 52 },
  small: { fontFamily: fontFamilies.regular, size: 16, lineHeight: 24, maxSize: 32 },
  script: { fontFamily: fontFamilies.display, size: 16, lineHeight: 26, maxSize: 32 },
  cook: { fontFamily: fontFamilies.regular, size: 38, lineHeight: 52, maxSize: 52 },
}

export type TextVariant = keyof typeof TYPE_SCALE

/** `textScale` runs from 1 to MAX_TEXT_SCALE. */
export function createTypeStyles(textScale: number): Record<TextVariant, TypeStyle> {
  const progress = (textScale - 1) / (MAX_TEXT_SCALE - 1)
  const entries = Object.entries(TYPE_SCALE).map(([variant, definition]) => {
    const { fontFamily, size, lineHeight, maxSize } = definition
    const fontSize = Math.round(size + (maxSize - size) * progress)
    const addedLineHeight = Math.round((fontSize - size) * 1.2)
    return [variant, { fontFamily, fontSize, lineHeight: lineHeight + addedLineHeight }]
  })
  return Object.fromEntries(entries)
}
