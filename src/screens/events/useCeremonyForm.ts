import { useState } from 'react';
import { formatDate } from '../../features/calendar/dateFormat';
import { MAX_OVERRIDE_COUNT, MAX_PLACE_LENGTH } from '../../features/events/eventLimits';
import { parseEventContent } from '../../features/events/eventSchema';
import { getArrangement, updateArrangement } from '../../features/events/observanceEdits';
import { findFamilyDate } from '../../features/events/remembrance';
import { hasSameContent } from '../../features/sync/eventContent';
import { findCalendarEvent } from '../../features/sync/replica';
import { isWithinLength } from '../../features/validation/textSchema';
import { formatValidationCode } from '../../features/validation/validationText';
import type { Message } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { CeremonyDetails, EventContent } from '../../types/event';

export type CeremonyForm = ReturnType<typeof useCeremonyForm>;

/** `timeZone` belongs to the event, so it applies to all its ceremonies. */
type CeremonyEdits = CeremonyDetails & Partial<Pick<EventContent, 'timeZone'>>;

function trimPlace(edits: CeremonyDetails): CeremonyDetails {
  return edits.place === undefined ? edits : { ...edits, place: edits.place.trim() || undefined };
}

function exceedsLimit({ observanceDateOverrides, ceremonyDetails }: EventContent): boolean {
  return [observanceDateOverrides, ceremonyDetails].some(
    record => Object.keys(record).length > MAX_OVERRIDE_COUNT,
  );
}

/** Holds only the fields that the user has set, so a change that sync makes to another field is kept. */
export function useCeremonyForm(event: EventContent, observanceId: string) {
  const t = useTranslator();
  const { eventStore, services } = useRuntime();
  const [edits, setEdits] = useState<CeremonyEdits>({});
  const [saveError, setSaveError] = useState<Message | null>(null);
  const { timeZone } = { ...event, ...edits };
  const applyEdits = (base: EventContent) =>
    updateArrangement({ ...base, timeZone }, observanceId, trimPlace(edits));
  const isTooEarly = edits.date !== undefined && edits.date < event.date;
  const isPlaceTooLong = !isWithinLength(trimPlace(edits).place ?? '', MAX_PLACE_LENGTH);

  /** Resolves to whether the edits were stored. */
  async function saveEdits(): Promise<boolean> {
    const changedEvent = applyEdits(findCalendarEvent(eventStore.getState(), event.id) ?? event);
    if (exceedsLimit(changedEvent)) {
      setSaveError({ key: 'remembrance.ceremony.limitReached', values: { count: MAX_OVERRIDE_COUNT } });
      return false;
    }
    try {
      await eventStore.saveEvents([parseEventContent(changedEvent)]);
    } catch {
      setSaveError({ key: 'remembrance.ceremony.saveFailed' });
      return false;
    }
    services.haptics.playSuccess();
    return true;
  }

  return {
    values: {
      ...getArrangement(event, observanceId),
      date: findFamilyDate(event, observanceId),
      ...edits,
      timeZone,
    },
    errors: {
      date: isTooEarly
        ? t('remembrance.ceremony.tooEarly', { date: formatDate(event.date, 'long', t) })
        : undefined,
      place: isPlaceTooLong ? formatValidationCode('placeTooLong', t) : undefined,
    },
    isValid: !isTooEarly && !isPlaceTooLong,
    hasChanges: !hasSameContent(event, applyEdits(event)),
    saveError,
    editFields: (change: CeremonyEdits) => setEdits(previousEdits => ({ ...previousEdits, ...change })),
    saveEdits,
  };
}
