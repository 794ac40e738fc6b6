import {
  EventLimitError,
  MAX_EVENT_COUNT,
  MAX_NOTES_LENGTH,
  MAX_REMINDER_COUNT,
  MAX_TITLE_LENGTH,
} from '../../features/events/eventLimits';
import { FileRefusalError } from '../../features/transfer/fileRefusal';
import type { Adjustment } from '../../features/transfer/import/importTypes';
import type { MessageKey } from '../../i18n/messageKey';
import type { Message, MessageValues, Translator } from '../../i18n/translator';

const ADJUSTMENT_VALUES: Partial<Record<Adjustment, MessageValues>> = {
  truncatedTitle: { count: MAX_TITLE_LENGTH },
  truncatedNotes: { count: MAX_NOTES_LENGTH },
  droppedReminder: { count: MAX_REMINDER_COUNT },
};

export function formatAdjustment(adjustment: Adjustment, t: Translator): string {
  return t(`transfer.adjustments.${adjustment}`, ADJUSTMENT_VALUES[adjustment]);
}

/** Explains a refusal, or returns the message of `fallbackKey` for any other error. */
export function describeTransferError(error: unknown, fallbackKey: MessageKey): Message {
  if (error instanceof FileRefusalError) {
    return { key: `transfer.refusals.${error.reason}`, values: error.values };
  }
  return error instanceof EventLimitError
    ? { key: 'transfer.eventLimit', values: { count: MAX_EVENT_COUNT } }
    : { key: fallbackKey };
}
