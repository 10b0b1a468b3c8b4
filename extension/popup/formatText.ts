/** Fills the `{{name}}` placeholders of a catalogue entry. */
export function formatText(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]))
}

export function formatCount(templates: { one: string; other: string }, count: number): string {
  return formatText(count === 1 ? templates.one : templates.other, { count })
}
