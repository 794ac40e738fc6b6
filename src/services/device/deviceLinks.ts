import { Linking } from 'react-native';
import type { LinkService } from '../system';
import { createUrlEmitter } from '../urlEmitter';

/**
 * Call it while the bundle loads. On iOS, the launch URL arrives as an event at the first render (see
 * ios/Divo/LinkForwarder.swift), so an event that precedes the subscriber is buffered for it.
 */
export function createDeviceLinks(): LinkService {
  const urls = createUrlEmitter();
  Linking.addEventListener('url', ({ url }) => urls.emit(url));

  return {
    subscribe(listener) {
      if (!urls.hasBufferedUrl()) {
        Linking.getInitialURL().then(url => url && urls.emit(url), console.error);
      }
      return urls.subscribe(listener);
    },
  };
}
