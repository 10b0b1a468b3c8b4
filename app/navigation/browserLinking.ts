import type { RouteParams } from "@/hooks/useAppNavigation"
import { type LinkingOptions, getPathFromState, getStateFromPath } from "@react-navigation/native"
import { stackRoutes } from "./stackRoutes"
import { TABS } from "./tabs"

/**
 * Keeps the route in the query, as in `/app/?/recipe/ID`. The document's own path never changes, so
 * reload works on any static host and under any sub-path, with no rewrite rules.
 */
export const browserLinking: LinkingOptions<RouteParams> = {
  prefixes: [],
  config: {
    initialRouteName: "Home",
    screens: {
      Home: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(Object.entries(stackRoutes).map(([name, { path }]) => [name, path])),
    },
  },
  getStateFromPath: (address, config) =>
    getStateFromPath(/\?(\/.*)$/.exec(address)?.[1] ?? "/", config),
  getPathFromState(state, config) {
    const route = getPathFromState(state, config)
    return route === "/" ? location.pathname : `${location.pathname}?${route}`
  },
}
