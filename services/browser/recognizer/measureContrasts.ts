import type { GrayImage } from "./messages"

/** The contrast of each pixel column, relative to its lightest pixel so that shadows do not matter. */
export function measureContrasts({ width, pixels }: GrayImage): number[] {
  return Array.from({ length: width }, (_, x) => {
    let darkest = 255
    let lightest = 1
    for (let index = x; index < pixels.length; index += width) {
      darkest = Math.min(darkest, pixels[index])
      lightest = Math.max(lightest, pixels[index])
    }
    return 1 - darkest / lightest
  })
}
