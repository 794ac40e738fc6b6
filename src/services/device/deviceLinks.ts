import { Linking } from 'react-native';
import type { LinkService } from '../system';

/**
 * Call it while the bundle loads. On iOS, the launch URL arrives as an event at the first render (see
 * ios/Divo/LinkForwarder.swift), so an event that precedes the subscriber is buffered for it.
 */
export function createDeviceLinks(): LinkService {
  let listener: ((url: string) => void) | null = null;
  let bufferedUrl: string | null = null;

  Linking.addEventListener('url', ({ url }) => {
    if (listener) {
      listener(url);
    } else {
      bufferedUrl = url;
    }
  });

  return {
    subscribe(newListener) {
      listener = newListener;
      if (bufferedUrl === null) {
        Linking.getInitialURL().then(url => url && newListener(url), console.error);
      } else {
        newListener(bufferedUrl);
        bufferedUrl = null;
      }
      return () => {
        listener = null;
      };
    },
  };
}
