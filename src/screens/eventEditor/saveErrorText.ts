import { EventLimitError, MAX_EVENT_COUNT } from '../../features/events/eventLimits';
import type { Message } from '../../i18n/translator';

export function describeSaveError(error: unknown): Message {
  return error instanceof EventLimitError
    ? { key: 'editor.eventLimit', values: { count: MAX_EVENT_COUNT } }
    : { key: 'editor.saveFailed' };
}
