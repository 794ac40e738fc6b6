/** A destination that a widget or a notification opens through a `divo://` URL. */
export type LinkTarget =
  | { screen: 'today' | 'times' | 'agenda' | 'pray' | 'notifications' }
  | { screen: 'festival'; id: string }
  | { screen: 'event'; id: string; observanceId?: string };

const LINK_PATTERN = /^divo:\/\/([a-z]+)(?:\/([\w-]+))?\/?(?:\?observance=([\w-]+))?$/;

export function buildLink(target: LinkTarget): string {
  if (target.screen === 'event' && target.observanceId !== undefined) {
    return `divo://event/${target.id}?observance=${target.observanceId}`;
  }
  return 'id' in target ? `divo://${target.screen}/${target.id}` : `divo://${target.screen}`;
}

/** Returns the target of `url`. A malformed or unknown URL opens Today. */
export function parseLink(url: string): LinkTarget {
  const [, screen, id, observanceId] = LINK_PATTERN.exec(url) ?? [];
  if ((screen === 'event' || screen === 'festival') && id !== undefined) {
    return screen === 'event' ? { screen, id, observanceId } : { screen, id };
  }
  if (screen === 'times' || screen === 'agenda' || screen === 'pray' || screen === 'notifications') {
    return { screen };
  }
  return { screen: 'today' };
}
