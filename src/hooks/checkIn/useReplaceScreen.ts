import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { RootStackParamList } from '../../navigation/types';

/**
 * Returns a function that leaves this screen for the route `name`, reusing that route if it is
 * lower in the stack. It does nothing once the user has left this screen.
 */
export function useReplaceScreen() {
  const navigation = useNavigation();
  const route = useRoute();

  return <Name extends keyof RootStackParamList>(
    name: Name,
    params: RootStackParamList[Name],
  ) =>
    navigation.dispatch(state => ({
      ...StackActions.popTo(name, params),
      source: route.key,
      target: state.key,
    }));
}
