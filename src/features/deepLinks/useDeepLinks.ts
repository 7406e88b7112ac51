import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { type Destination, resolveDeepLink } from './resolveDeepLink';
import { type DeepLink, parseDeepLink } from '../../domain/deepLinks/deepLink';
import { useServices } from '../../services/useServices';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { useAction } from '../actions/useAction';
import { selectIsLocked } from '../lock/lockSelectors';
import { switchProfile } from '../profiles/profileThunks';

/** Opens what a tapped notification or system widget links to. Call it from the `Tabs` screen. */
export function useDeepLinks(): void {
  const { linking, reminders } = useServices();
  const navigation = useNavigation();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectIsLocked);
  const { runAction } = useAction();
  const [pendingLink, setPendingLink] = useState<DeepLink | null>(null);

  useEffect(() => {
    const receiveUrl = (url: string) => setPendingLink(link => parseDeepLink(url) ?? link);
    const subscriptions = [
      linking.subscribeToDeepLinks(receiveUrl),
      reminders.subscribeToTaps(receiveUrl),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [linking, reminders]);

  function showScreens({ tab, route }: Destination) {
    navigation.navigate('Tabs', { screen: tab });
    if (route) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  }

  const followLink = useEffectEvent((link: DeepLink) => {
    const destination = resolveDeepLink(store.getState(), link);
    if (destination && !isFocused) {
      // The link stays pending, so the profile never changes beneath a form that refuses to close.
      navigation.dispatch(StackActions.popToTop());
      return;
    }
    setPendingLink(null);
    if (destination) {
      runAction(switchProfile(destination.profileId), {
        onSuccess: () => showScreens(destination),
      });
    }
  });

  useEffect(() => {
    if (pendingLink && !isLocked) {
      followLink(pendingLink);
    }
  }, [isFocused, isLocked, pendingLink]);
}
