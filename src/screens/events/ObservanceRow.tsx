import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Icon } from '../../components/atoms/Icon';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { formatDate, formatRelativeDate } from '../../features/calendar/dateFormat';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { MAX_OVERRIDE_COUNT } from '../../features/events/eventLimits';
import { parseEventContent } from '../../features/events/eventSchema';
import { getObservanceName } from '../../features/events/observanceNames';
import type { Observance } from '../../features/events/remembrance';
import { getTimeOfDayNote, setObservanceDate } from '../../features/events/remembranceSchedule';
import { findCalendarEvent } from '../../features/sync/replica';
import { joinDetails } from '../../features/text';
import { useToday } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { useDateTimePicker } from '../shared/useDateTimePicker';

type Props = { event: EventContent; observance: Observance; isNext: boolean };

function useSaveObservanceDate(event: EventContent, observance: Observance) {
  const t = useTranslator();
  const { eventStore, services } = useRuntime();
  const [error, setError] = useState<string | null>(null);

  async function saveDate(date: IsoDate): Promise<void> {
    // Sync can replace `event` while Android's picker dialog holds this callback.
    const storedEvent = findCalendarEvent(eventStore.getState(), event.id) ?? event;
    const changedEvent = setObservanceDate(storedEvent, observance, date);
    if (date < event.date && date !== observance.customaryDate) {
      return setError(`Choose ${formatDate(event.date, 'long', t)} or a later date.`);
    }
    if (Object.keys(changedEvent.observanceDateOverrides).length > MAX_OVERRIDE_COUNT) {
      return setError(`Up to ${MAX_OVERRIDE_COUNT} dates can be changed for one remembrance.`);
    }
    try {
      await eventStore.saveEvents([parseEventContent(changedEvent)]);
    } catch {
      return setError('That date could not be saved. Check that your phone has free space, then try again.');
    }
    setError(null);
    services.haptics.playSuccess();
  }

  return { error, saveDate };
}

/** One date of a remembrance. A tap changes it, and a changed date can be restored. */
export function ObservanceRow({ event, observance, isNext }: Props) {
  const t = useTranslator();
  const { id, date, customaryDate } = observance;
  const today = useToday();
  const { error, saveDate } = useSaveObservanceDate(event, observance);
  const name = getObservanceName(id, t);
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: name,
    mode: 'date',
    value: date,
    onPick: saveDate,
  });
  const isChanged = date !== customaryDate;
  const secondaryColor = isNext ? 'onBrandFill' : 'textSecondary';
  const detailLines = [
    formatParsiDay(convertToParsiDate(date, event.reckoning), t),
    getTimeOfDayNote(observance, t),
  ];
  return (
    <>
      <ListRow
        title={joinDetails(name, isNext && formatRelativeDate(date, today, t))}
        accessibilityHint="Changes the date"
        isHighlighted={isNext}
        trailing={<Icon icon={Pencil} color={secondaryColor} />}
        onPress={openPicker}
      >
        <AppText color={isNext ? 'accentFill' : 'personalEvent'}>
          {joinDetails(formatDate(date, 'medium', t), isChanged && 'changed')}
        </AppText>
        <AppText variant="secondary" color={secondaryColor}>
          {detailLines.filter(Boolean).join('\n')}
        </AppText>
      </ListRow>
      {isChanged && (
        <Button
          label={`Restore ${formatDate(customaryDate, 'long', t)}`}
          icon={Undo}
          variant="text"
          onPress={() => void saveDate(customaryDate)}
        />
      )}
      {error !== null && <Notice isError message={error} />}
      {pickerSheet}
    </>
  );
}
