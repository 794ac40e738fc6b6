import type { EventContent, EventType } from '../../types/event';
import { MAX_SHARED_EVENT_COUNT } from './familyLimits';
import type { FamilyState } from './familyState';

const FAMILY_EVENT_TYPES: EventType[] = ['birthday', 'anniversary', 'navjote', 'remembrance'];

export function isFamilyEventType(type: EventType): boolean {
  return FAMILY_EVENT_TYPES.includes(type);
}

export function countSharedEvents(events: EventContent[]): number {
  return events.filter(({ isShared }) => isShared).length;
}

/** Also true when the user answered the checklist on another phone. */
export function hasStartedSharing({ choices, followers }: FamilyState, events: EventContent[]): boolean {
  return choices.sharesNewEvents !== null || followers.length > 0 || events.some(({ isShared }) => isShared);
}

/** Lists the events that the checklist selects when it first opens. */
export function listSuggestedEvents(events: EventContent[]): EventContent[] {
  return events.filter(({ type }) => isFamilyEventType(type)).slice(0, MAX_SHARED_EVENT_COUNT);
}
