import type { ToolId } from '@app/lib/models'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type RouteParams = {
  Home: undefined
  FilePicker: { draftId: string }
  OutputPicker: { tool: ToolId }
  Options: { tool: ToolId }
  Progress: { jobId: string }
  Outputs: undefined
  Settings: undefined
  Licenses: undefined
  License: { libraryIndex: number }
}

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation.
    interface RootParamList extends RouteParams {}
  }
}

type StackRoute = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] }
}[keyof RouteParams]

/** The state for `navigation.reset` in which Back leads from `route` to Home. */
export function createStackState(route: StackRoute): { index: number; routes: StackRoute[] } {
  return { index: 1, routes: [{ name: 'Home' }, route] }
}
