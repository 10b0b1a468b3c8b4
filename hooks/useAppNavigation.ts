import { useNavigation } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

/** The routes are declared in `app/navigation/routeParams.d.ts`. */
export type RouteParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name]
}

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>
export type AppNavigation = NativeStackNavigationProp<RouteParams>

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>()
}
