/** The sources of non-determinism, injected so that tests and simulations can control them. */
export interface SystemServices {
  /** Epoch milliseconds. */
  getTime(): number
  /** A random UUID. */
  createId(): string
}
