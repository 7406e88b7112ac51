import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit';

/** Calls `onTap` once with the URL of each tapped notification, for the life of the process. */
export function watchNotificationTaps(onTap: (url: string) => void): void {
  let lastTappedId: string | undefined;

  // A tap that launches the app can arrive both as an event and as the initial notification.
  function reportTap({ id, data }: Notification) {
    if (id !== lastTappedId && typeof data?.url === 'string') {
      lastTappedId = id;
      onTap(data.url);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee.getInitialNotification().then(initial => initial && reportTap(initial.notification));
}
