import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

import { RuleError } from '../../domain/RuleError';
import { PAYWALL_REASONS, type PaywallReason } from '../../shared/navigation/routes';
import { useAppStore } from '../../store/hooks';
import { selectEntitlement } from '../settings/settingsSelectors';

/** Returns the reason to open the Paywall if a subscription would have prevented `error`. */
export function getPaywallReason(error: unknown): PaywallReason | undefined {
  return PAYWALL_REASONS.find(reason => error instanceof RuleError && error.code === reason);
}

/** Returns a function that opens the Paywall and resolves, once it closes, with whether the user subscribed. */
export function usePaywall(): (reason: PaywallReason) => Promise<boolean> {
  const navigation = useContext(NavigationContainerRefContext);
  const store = useAppStore();

  return useCallback(
    reason =>
      new Promise(resolve => {
        if (!navigation) {
          throw new Error('usePaywall requires a NavigationContainer');
        }
        const unsubscribe = navigation.addListener('state', () => {
          if (!navigation.getRootState()?.routes.some(route => route.name === 'Paywall')) {
            unsubscribe();
            resolve(selectEntitlement(store.getState()) !== 'free');
          }
        });
        navigation.navigate('Paywall', { reason });
      }),
    [navigation, store],
  );
}
