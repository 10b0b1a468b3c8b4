export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0)
}

/** Returns the value that `share` of `values` lie below, or 0 where there are none. */
export function getQuantile(values: readonly number[], share: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) * share)] ?? 0
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5)
}

/** Splits `items` into consecutive groups. `startsGroup` is given each item and the group so far. */
export function splitBefore<Item>(
  items: readonly Item[],
  startsGroup: (item: Item, group: Item[], index: number) => boolean,
): Item[][] {
  const groups: Item[][] = []
  items.forEach((item, index) => {
    const group = groups.at(-1)
    if (group && !startsGroup(item, group, index)) group.push(item)
    else groups.push([item])
  })
  return groups
}
