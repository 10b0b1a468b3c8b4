import type { Command } from "../messages"

export type SendCommand = (command: Command) => void

/** A string is always text, never markup. A falsy child is omitted. */
export type Child = Node | string | false | undefined

export function setChildren(parent: Element, children: Child[]): void {
  parent.replaceChildren(...children.flatMap((child) => child || []))
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties)
  setChildren(element, children)
  return element
}

export function createHeading(text: string, className = ""): HTMLElement {
  return createElement("h1", { className, tabIndex: -1 }, text)
}

export function createParagraph(text: string, className = ""): HTMLElement {
  return createElement("p", { className }, text)
}

export function createDrawing(className = ""): HTMLElement {
  return createElement("img", { className, src: "cards.webp", alt: "" })
}

export function createButton(
  label: string,
  onclick: () => void,
  variant: "primary" | "secondary" | "plain" = "secondary",
): HTMLElement {
  return createElement("button", { className: variant, onclick }, label)
}

export function createActions(...buttons: Child[]): HTMLElement {
  return createElement("div", { className: "actions" }, ...buttons)
}
