/** A destination that a widget or a notification opens through a `divo://` URL. */
export type LinkTarget =
  | { screen: 'today' | 'times' | 'agenda' | 'pray' | 'notifications' }
  | { screen: 'event' | 'festival'; id: string };

const LINK_PATTERN = /^divo:\/\/([a-z]+)(?:\/([\w-]+))?\/?$/;

export function buildLink(target: LinkTarget): string {
  return 'id' in target ? `divo://${target.screen}/${target.id}` : `divo://${target.screen}`;
}

/** Returns the target of `url`. A malformed or unknown URL opens Today. */
export function parseLink(url: string): LinkTarget {
  const [, screen, id] = LINK_PATTERN.exec(url) ?? [];
  if ((screen === 'event' || screen === 'festival') && id !== undefined) {
    return { screen, id };
  }
  if (screen === 'times' || screen === 'agenda' || screen === 'pray' || screen === 'notifications') {
    return { screen };
  }
  return { screen: 'today' };
}
