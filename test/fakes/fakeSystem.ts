/** A manual clock and sequential ids. Assign `time` to move the clock. */
export function createFakeSystem(idPrefix = "id", time = Date.parse("2027-01-01T12:00:00Z")) {
  let idCount = 0
  const system = {
    time,
    getTime: () => system.time,
    createId: () => `${idPrefix}-${++idCount}`,
  }
  return system
}
