import { type ComponentType, type ReactElement, useEffect, useState } from "react"

export type LazyComponent<Props> = ((props: Props) => ReactElement | null) & {
  preload(): Promise<void>
}

/**
 * Splits a component into its own browser chunk. Unlike `React.lazy` it does not suspend: React
 * holds a Suspense fallback for 300 ms, which is far longer than a cached chunk takes to load.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): LazyComponent<Props> {
  let loadedComponent: ComponentType<Props> | undefined

  async function preload(): Promise<void> {
    loadedComponent ??= await loadComponent()
  }

  function LazyWrapper(props: Props): ReactElement | null {
    const [{ Component, error }, setState] = useState<{
      Component?: ComponentType<Props>
      error?: unknown
    }>({ Component: loadedComponent })

    useEffect(() => {
      if (Component) return
      preload().then(
        () => setState({ Component: loadedComponent }),
        (loadError: unknown) => setState({ error: loadError }),
      )
    }, [Component])

    if (error) throw error
    return Component ? <Component {...props} /> : null
  }

  return Object.assign(LazyWrapper, { preload })
}
