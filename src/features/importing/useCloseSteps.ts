import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';

/**
 * Returns a function that closes the screen and `earlierStepCount` screens beneath it. It names its
 * own route, because a share may have opened a screen above it during a save.
 */
export function useCloseSteps(earlierStepCount = 0): () => void {
  const navigation = useNavigation();
  const source = useRoute().key;
  const target = useNavigationState(state => state.key);
  return () => navigation.dispatch({ ...StackActions.pop(earlierStepCount + 1), source, target });
}
