export type Random = ReturnType<typeof createRandom>

/** A seeded linear congruential generator, so that a failing run can be repeated from its seed. */
export function createRandom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1)

  function nextFraction() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0
    return state / 2 ** 32
  }

  return {
    nextBoolean: (probability: number) => nextFraction() < probability,
    /** Returns undefined for an empty list. */
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(nextFraction() * items.length)],
  }
}
