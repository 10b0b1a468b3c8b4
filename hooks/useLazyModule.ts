import { useEffect, useState } from "react"

export interface LazyModule<Exports> {
  exports?: Exports
  load(): Promise<Exports>
}

export function createLazyModule<Exports>(
  importModule: () => Promise<Exports>,
): LazyModule<Exports> {
  const lazyModule: LazyModule<Exports> = {
    async load() {
      lazyModule.exports ??= await importModule()
      return lazyModule.exports
    },
  }
  return lazyModule
}

/**
 * The module's exports, or undefined while its browser chunk loads. This does not suspend, because
 * React holds a Suspense fallback for 300 ms, far longer than a cached chunk takes to load.
 */
export function useLazyModule<Exports>(lazyModule: LazyModule<Exports>): Exports | undefined {
  const [moduleExports, setModuleExports] = useState(lazyModule.exports)
  const [loadError, setLoadError] = useState<unknown>()
  useEffect(() => {
    if (!moduleExports) lazyModule.load().then(setModuleExports, setLoadError)
  }, [lazyModule, moduleExports])
  if (loadError) throw loadError
  return moduleExports
}
