export const MAX_EVENT_COUNT = 10_000;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const MAX_REMINDER_COUNT = 3;
export const MAX_REMINDER_MINUTES = 366 * 24 * 60;
export const MAX_OVERRIDE_COUNT = 200;
export const MAX_PLACE_LENGTH = 120;

export class EventLimitError extends Error {
  constructor(eventCount: number) {
    super(`eventCount (${eventCount}) must not exceed ${MAX_EVENT_COUNT}`);
  }
}

export function assertEventCount(eventCount: number, maxEventCount = MAX_EVENT_COUNT): void {
  if (eventCount > maxEventCount) {
    throw new EventLimitError(eventCount);
  }
}
