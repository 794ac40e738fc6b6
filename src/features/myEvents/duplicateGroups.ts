import type { EventContent } from '../../types/event';
import { findLikelyDuplicates } from '../events/likelyDuplicates';
import { listArrangedIds } from '../events/observanceEdits';
import { isParsiRepeat } from '../events/recurrence';

function countDetails(event: EventContent): number {
  return [
    isParsiRepeat(event.repeat),
    event.isBeforeSunrise,
    event.reminders.length > 0,
    event.notes !== '',
    listArrangedIds(event).length > 0,
  ].filter(Boolean).length;
}

function compareByCompleteness(first: EventContent, second: EventContent): number {
  return Number(second.isYearKnown) - Number(first.isYearKnown) || countDetails(second) - countDetails(first);
}

/** Groups the events that are likely duplicates of each other. Each group starts with its most complete event. */
export function listDuplicateGroups(events: readonly EventContent[]): EventContent[][] {
  const originalsById = findLikelyDuplicates(events);
  const groupsById = new Map<string, EventContent[]>();
  for (const event of events) {
    const original = originalsById.get(event.id);
    if (original) {
      const group = groupsById.get(original.id) ?? [original];
      group.push(event);
      groupsById.set(original.id, group).set(event.id, group);
    }
  }
  return [...new Set(groupsById.values())].map(group => group.sort(compareByCompleteness));
}
