import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { parseLink } from '../features/links/appLinks';
import { useRuntime } from '../runtime/RuntimeContext';
import type { RootStackParamList } from '../types/routes';

type Navigation = NavigationContainerRef<RootStackParamList>;

/** iOS cannot present a modal, such as the editor's discard dialog, until another has been dismissed. */
const OVERLAY_DISMISSAL_MS = 600;

function openLink(url: string, navigation: Navigation): void {
  const target = parseLink(url);
  switch (target.screen) {
    case 'today':
      return navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    case 'agenda':
      return navigation.navigate('Tabs', { screen: 'Agenda' }, { pop: true });
    case 'times':
      return navigation.navigate('Times');
    case 'pray':
      // An open Pray now keeps the Gah with which it began, so the link needs a new screen.
      return navigation.dispatch(
        navigation.getCurrentRoute()?.name === 'PrayNow'
          ? StackActions.replace('PrayNow')
          : StackActions.push('PrayNow'),
      );
    case 'notifications':
      return navigation.navigate('Notifications');
    case 'event':
      return navigation.navigate('EventDetail', { eventId: target.id, observanceId: target.observanceId });
    case 'festival':
      return navigation.navigate('FestivalDetail', { festivalId: target.id });
  }
}

/** Opens the screen for each widget link and notification tap, from the moment `isEnabled` is true. */
export function useLinkNavigation(
  navigation: Navigation,
  openOverlays: ReadonlySet<() => void>,
  isEnabled: boolean,
): void {
  const { clock, links, pushGateway } = useRuntime().services;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    function handleUrl(url: string): void {
      if (openOverlays.size === 0) {
        openLink(url, navigation);
        return;
      }
      // A native modal would otherwise stay above the opened screen.
      openOverlays.forEach(closeOverlay => closeOverlay());
      clock.startTimer(() => openLink(url, navigation), OVERLAY_DISMISSAL_MS);
    }
    const unsubscribeFromLinks = links.subscribe(handleUrl);
    const unsubscribeFromTaps = pushGateway.subscribeToTaps(handleUrl);
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromTaps();
    };
  }, [clock, isEnabled, links, navigation, openOverlays, pushGateway]);
}
