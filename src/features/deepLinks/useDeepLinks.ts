import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { resolveDeepLink } from './resolveDeepLink';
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

  const openLink = useEffectEvent((link: DeepLink) => {
    const destination = resolveDeepLink(store.getState(), link);
    if (!destination) {
      return;
    }
    const { profileId, tab, route } = destination;
    navigation.dispatch(StackActions.popTo('Tabs', { screen: tab }));
    // A form with unsaved edits blocks the pop, and its profile must not change beneath it.
    if (!navigation.isFocused()) {
      return;
    }
    runAction(switchProfile(profileId), {
      onSuccess: () => route && navigation.dispatch(StackActions.push(route.name, route.params)),
    });
  });

  useEffect(() => {
    if (pendingLink && !isLocked) {
      setPendingLink(null);
      openLink(pendingLink);
    }
  }, [isLocked, pendingLink]);
}
