import rough from "roughjs"
import type { Options } from "roughjs/bin/core"

import { BROWN, PAPER } from "./palette"
import type { Shape } from "./shapes"

const SEED = 7
const BACKING_WIDTH = 9
const FILTER_REGION = `filterUnits="userSpaceOnUse" x="-20" y="-20" width="240" height="240" color-interpolation-filters="sRGB"`

const WOBBLE_PRIMITIVES = `
  <feTurbulence type="fractalNoise" baseFrequency="0.035" seed="${SEED}"/>
  <feDisplacementMap in="SourceGraphic" scale="5" xChannelSelector="R" yChannelSelector="G" result="wobbled"/>`

// The grain filter roughens edges, then removes specks so that the backing shows through.
const FILTERS = `
  <filter id="wobble" ${FILTER_REGION}>${WOBBLE_PRIMITIVES}<feGaussianBlur stdDeviation="0.3"/></filter>
  <filter id="grain" ${FILTER_REGION}>${WOBBLE_PRIMITIVES}
    <feTurbulence type="fractalNoise" baseFrequency="0.75" numOctaves="2" seed="${SEED}" result="noise"/>
    <feDisplacementMap in="wobbled" in2="noise" scale="2.4" xChannelSelector="R" yChannelSelector="G" result="roughened"/>
    <feColorMatrix in="noise" values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 -5 0 4.1"/>
    <feComposite in="roughened" operator="in"/>
  </filter>`

const generator = rough.generator()

function renderStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`
}

function renderHatching(path: string, options: Options): string {
  const drawable = generator.path(path, {
    stroke: "none",
    roughness: 1.5,
    bowing: 2,
    disableMultiStrokeFill: true,
    ...options,
  })
  return generator
    .toPaths(drawable)
    .map(({ d, stroke, strokeWidth }) => renderStroke(d, stroke, strokeWidth))
    .join("")
}

function clipMarkup(markup: string, path: string, id: string): string {
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${markup}</g>`
}

function renderCrayonFill(path: string, fill: string, index: number): string {
  const seed = SEED + index
  const layers = `
    <path d="${path}" fill="${PAPER}"/>
    <path d="${path}" fill="${fill}" opacity="0.66"/>
    ${renderHatching(path, { seed, fill, fillStyle: "zigzag", hachureAngle: 38, hachureGap: 4.6, fillWeight: 2 })}
    <mask id="shade${index}"><path d="${path}" fill="white"/><path d="${path}" transform="translate(-7 -6)"/></mask>
    <path d="${path}" fill="${BROWN}" opacity="0.2" mask="url(#shade${index})"/>
    <g opacity="0.55">${renderHatching(path, { seed, fill: PAPER, hachureAngle: 44, hachureGap: 8, fillWeight: 0.7, roughness: 2.6 })}</g>`
  return clipMarkup(layers, path, `fill${index}`)
}

function renderCrayonShape(shape: Shape, index: number): string {
  const { path, fill, stroke, strokeWidth, clipPath, transform = "" } = shape
  const markup =
    (fill ? renderCrayonFill(path, fill, index) : "") + renderStroke(path, stroke, strokeWidth)
  return `<g transform="${transform}">${clipPath ? clipMarkup(markup, clipPath, `clip${index}`) : markup}</g>`
}

/** Renders solid fills and smooth strokes. Clipped pattern details are omitted. */
export function renderFlat(shapes: Shape[]): string {
  return shapes
    .filter((shape) => !shape.clipPath)
    .map(
      ({ path, fill = "none", stroke, strokeWidth, transform = "" }) =>
        `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" transform="${transform}"/>`,
    )
    .join("")
}

/** Renders fills in white and strokes as transparent gaps. */
export function renderSilhouette(shapes: Shape[]): string {
  const mask = renderFlat(
    shapes.map((shape) => ({ ...shape, fill: shape.fill && "white", stroke: "black" })),
  )
  return `<mask id="silhouette">${mask}</mask><rect width="200" height="200" fill="white" mask="url(#silhouette)"/>`
}

/** Renders the crayon style over a paper-colored backing, which keeps it legible on dark pages. */
export function renderCrayon(shapes: Shape[], tiltDegrees: number): string {
  const backing = shapes.map((shape) => ({
    ...shape,
    fill: shape.fill && PAPER,
    stroke: PAPER,
    strokeWidth: shape.strokeWidth + BACKING_WIDTH,
  }))
  const tilt = `transform="rotate(${tiltDegrees} 100 100)"`
  return `${FILTERS}
    <g filter="url(#wobble)"><g ${tilt}>${renderFlat(backing)}</g></g>
    <g filter="url(#grain)"><g ${tilt}>${shapes.map(renderCrayonShape).join("")}</g></g>`
}
