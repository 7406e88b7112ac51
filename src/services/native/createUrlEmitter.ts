import type { Unsubscribe } from '../Unsubscribe';

type UrlListener = (url: string) => void;

type UrlEmitter = {
  emitUrl: UrlListener;
  subscribeToUrls: (listener: UrlListener) => Unsubscribe;
};

/** While it has no listener, the emitter buffers the latest URL for the next one. */
export function createUrlEmitter(): UrlEmitter {
  const listeners = new Set<UrlListener>();
  let bufferedUrl: string | null = null;

  function emitUrl(url: string) {
    bufferedUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  function subscribeToUrls(listener: UrlListener) {
    listeners.add(listener);
    if (bufferedUrl !== null) {
      emitUrl(bufferedUrl);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return { emitUrl, subscribeToUrls };
}
