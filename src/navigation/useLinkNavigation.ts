import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { parseLink } from '../features/links/appLinks';
import { useRuntime } from '../runtime/RuntimeContext';
import type { RootStackParamList } from '../types/routes';

type Navigation = NavigationContainerRef<RootStackParamList>;

function openLink(url: string, navigation: Navigation): void {
  const target = parseLink(url);
  switch (target.screen) {
    case 'today':
      return navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    case 'agenda':
      return navigation.navigate('Tabs', { screen: 'Agenda' }, { pop: true });
    case 'times':
      return navigation.navigate('Times');
    case 'notifications':
      return navigation.navigate('Notifications');
    case 'event':
      return navigation.navigate('EventDetail', { eventId: target.id });
    case 'festival':
      return navigation.navigate('FestivalDetail', { festivalId: target.id });
  }
}

/** Opens the screen for each widget link and notification tap, from the moment `isEnabled` is true. */
export function useLinkNavigation(navigation: Navigation, isEnabled: boolean): void {
  const { links, pushGateway } = useRuntime().services;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const handleUrl = (url: string) => openLink(url, navigation);
    const unsubscribeFromLinks = links.subscribe(handleUrl);
    const unsubscribeFromTaps = pushGateway.subscribeToTaps(handleUrl);
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromTaps();
    };
  }, [isEnabled, links, navigation, pushGateway]);
}
