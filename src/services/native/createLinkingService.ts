import { Linking, Platform } from 'react-native';

import type { LinkingService } from '../LinkingService';
import { createUrlEmitter } from './createUrlEmitter';

export function createLinkingService(): LinkingService {
  const { emitUrl, subscribeToUrls } = createUrlEmitter();
  let hasReceivedEvent = false;

  Linking.addEventListener('url', ({ url }) => {
    hasReceivedEvent = true;
    emitUrl(url);
  });
  // When JavaScript starts before the Android activity, the launch URL also arrives as an event.
  void Linking.getInitialURL().then(url => {
    if (url && !hasReceivedEvent) {
      emitUrl(url);
    }
  });

  return {
    subscribeToDeepLinks: subscribeToUrls,
    openAppSettings: () => Linking.openSettings(),
    openDialer: phoneNumber => Linking.openURL(`tel:${phoneNumber}`),
    async openTextMessage(phoneNumber, body) {
      const separator = Platform.OS === 'ios' ? '&' : '?';
      await Linking.openURL(`sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`);
    },
  };
}
