// What one account knows about family sharing on this phone, and the changes that the server's responses cause.
import { parseEventContent } from '../events/eventSchema';
import { isDeepEqual, isPlainObject } from '../objects';
import type { Timing } from '../reminders/leadTimes';
import { compareStrings } from '../text';
import { parseIfValid } from '../validation/schemaErrors';
import type { Follower, ListOwner, SharedCalendar, ShareIds, SharesResponse } from './familyProtocol';
import { selectSharedFields, type SharedEvent } from './sharedEvents';

export type FollowedList = ListOwner & {
  revision: number;
  events: SharedEvent[];
  /** True when the list holds an event that this release cannot read. */
  hasUnreadableEvents: boolean;
};

export const FAMILY_NOTICE_KINDS = ['followerJoined', 'listRemoved'] as const;
export type FamilyNotice = { kind: (typeof FAMILY_NOTICE_KINDS)[number]; userId: string; name: string };

/** `leadTimes` were chosen for an event with `timing`, which its owner can change. */
export type FollowedEventChoice = { isHidden?: boolean; reminders?: { timing: Timing; leadTimes: number[] } };

/** The user's own choices, which outlast a refresh and a sign-out. */
export type FamilyChoices = {
  /** The name that the user last gave to a relative. */
  displayName: string;
  /** Null until the user has answered the checklist on this phone. */
  sharesNewEvents: boolean | null;
  announcedFollowerIds: string[];
  /** By `getFollowedEventId`. */
  eventChoices: Record<string, FollowedEventChoice>;
};

export type FamilyState = {
  lists: FollowedList[];
  followers: Follower[];
  /** The notices that the user has not dismissed. */
  notices: FamilyNotice[];
  choices: FamilyChoices;
};

export const EMPTY_FAMILY_STATE: FamilyState = {
  lists: [],
  followers: [],
  notices: [],
  choices: { displayName: '', sharesNewEvents: null, announcedFollowerIds: [], eventChoices: {} },
};

/** Omits a list with an unreadable event, so that an updated app receives that event. */
export function buildKnownRevisions({ lists }: FamilyState): Record<string, number> {
  const completeLists = lists.filter(({ hasUnreadableEvents }) => !hasUnreadableEvents);
  return Object.fromEntries(completeLists.map(({ ownerId, revision }) => [ownerId, revision]));
}

function parseSharedEvent(input: unknown): SharedEvent {
  return selectSharedFields(parseEventContent(input));
}

/** The whole list arrives for each change, so only the events that differ are validated. */
function parseEvents(inputs: unknown[], storedEvents: SharedEvent[]): SharedEvent[] {
  const storedEventsById = new Map<unknown, SharedEvent>(storedEvents.map(event => [event.id, event]));
  return inputs.flatMap(input => {
    const storedEvent = isPlainObject(input) && storedEventsById.get(input.id);
    return storedEvent && isDeepEqual(storedEvent, input)
      ? storedEvent
      : (parseIfValid(input, parseSharedEvent) ?? []);
  });
}

/** Returns `previous` when it equals `next`, so that nothing is written or recomputed for it. */
function reuseIfEqual<Value>(next: Value, previous: Value | undefined): Value {
  return previous !== undefined && isDeepEqual(next, previous) ? previous : next;
}

function updateList(
  { ownerId, ownerName, revision, events: inputs }: SharedCalendar<unknown>,
  storedList: FollowedList | undefined,
): FollowedList | undefined {
  if (!inputs) {
    return storedList && { ...storedList, ownerName };
  }
  const events = parseEvents(inputs, storedList?.events ?? []);
  return { ownerId, ownerName, revision, events, hasUnreadableEvents: events.length < inputs.length };
}

/** Adds a notice for each removed list and new follower, and drops those that are obsolete. */
function updateNotices(
  state: FamilyState,
  { calendars, followers }: SharesResponse<unknown>,
): FamilyNotice[] {
  const isCurrent = ({ kind, userId }: FamilyNotice) =>
    kind === 'listRemoved'
      ? !calendars.some(({ ownerId }) => ownerId === userId)
      : followers.some(({ followerId }) => followerId === userId);
  const listNotices = state.lists.map(({ ownerId, ownerName }): FamilyNotice => ({
    kind: 'listRemoved',
    userId: ownerId,
    name: ownerName,
  }));
  const followerNotices = followers
    .filter(({ followerId }) => !state.choices.announcedFollowerIds.includes(followerId))
    .map(({ followerId, displayName }): FamilyNotice => ({
      kind: 'followerJoined',
      userId: followerId,
      name: displayName,
    }));
  return [...state.notices, ...listNotices, ...followerNotices].filter(isCurrent);
}

/** A list that comes with `events` is replaced, one without is kept, and an absent one is removed. */
export function applySharesResponse(state: FamilyState, response: SharesResponse<unknown>): FamilyState {
  const lists = response.calendars.flatMap(calendar => {
    const storedList = state.lists.find(({ ownerId }) => ownerId === calendar.ownerId);
    return reuseIfEqual(updateList(calendar, storedList), storedList) ?? [];
  });
  const announcedFollowerIds = response.followers.map(({ followerId }) => followerId);
  return {
    lists: reuseIfEqual(sortLists(lists), state.lists),
    followers: reuseIfEqual(response.followers, state.followers),
    notices: reuseIfEqual(updateNotices(state, response), state.notices),
    choices: reuseIfEqual({ ...state.choices, announcedFollowerIds }, state.choices),
  };
}

/** The order decides which of two duplicates gives its id to their reminders, so it must be stable. */
export function sortLists(lists: FollowedList[]): FollowedList[] {
  return [...lists].sort((first, second) => compareStrings(first.ownerId, second.ownerId));
}

/** The user removed the share, so it needs no notice. No user follows their own list. */
export function applyShareRemoval(state: FamilyState, { ownerId, followerId }: ShareIds): FamilyState {
  return {
    ...state,
    lists: state.lists.filter(list => list.ownerId !== ownerId),
    followers: state.followers.filter(follower => follower.followerId !== followerId),
    notices: state.notices.filter(({ kind, userId }) => kind !== 'followerJoined' || userId !== followerId),
    choices: {
      ...state.choices,
      announcedFollowerIds: state.choices.announcedFollowerIds.filter(id => id !== followerId),
    },
  };
}
