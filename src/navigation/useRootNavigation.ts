import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootRoutes} from './routes';

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

/** Inside a tab only `navigate` exists; `replace` and `popTo` need a stack screen. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
