import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Icon } from '../../components/atoms/Icon';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { formatDate } from '../../features/calendar/dateFormat';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { MAX_OVERRIDE_COUNT } from '../../features/events/eventLimits';
import { parseEventContent } from '../../features/events/eventSchema';
import { formatDaysUntil } from '../../features/events/eventText';
import { getObservanceName } from '../../features/events/observanceNames';
import type { Observance } from '../../features/events/remembrance';
import { getTimeOfDayNote, setObservanceDate } from '../../features/events/remembranceSchedule';
import { findCalendarEvent } from '../../features/sync/replica';
import { joinDetails } from '../../features/text';
import { useDeviceToday } from '../../hooks/useClock';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { useDateTimePicker } from '../shared/useDateTimePicker';

type Props = { event: EventContent; observance: Observance; isNext: boolean };

type ErrorCode = 'tooEarly' | 'limitReached' | 'saveFailed';

function formatError(errorCode: ErrorCode, event: EventContent, t: Translator): string {
  switch (errorCode) {
    case 'tooEarly':
      return t('remembrance.dateChange.tooEarly', { date: formatDate(event.date, 'long', t) });
    case 'limitReached':
      return t('remembrance.dateChange.limitReached', { count: MAX_OVERRIDE_COUNT });
    case 'saveFailed':
      return t('remembrance.dateChange.saveFailed');
  }
}

function useSaveObservanceDate(event: EventContent, observance: Observance) {
  const { eventStore, services } = useRuntime();
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  async function saveDate(date: IsoDate): Promise<void> {
    // Sync can replace `event` while Android's picker dialog holds this callback.
    const storedEvent = findCalendarEvent(eventStore.getState(), event.id) ?? event;
    const changedEvent = setObservanceDate(storedEvent, observance, date);
    if (date < event.date) {
      return setErrorCode('tooEarly');
    }
    if (Object.keys(changedEvent.observanceDateOverrides).length > MAX_OVERRIDE_COUNT) {
      return setErrorCode('limitReached');
    }
    try {
      await eventStore.saveEvents([parseEventContent(changedEvent)]);
    } catch {
      return setErrorCode('saveFailed');
    }
    setErrorCode(null);
    services.haptics.playSuccess();
  }

  return { errorCode, saveDate };
}

/** One date of a remembrance. A tap changes it, and a changed date can be restored. */
export function ObservanceRow({ event, observance, isNext }: Props) {
  const t = useTranslator();
  const { id, date, customaryDate } = observance;
  const today = useDeviceToday();
  const { errorCode, saveDate } = useSaveObservanceDate(event, observance);
  const name = getObservanceName(id, t);
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: name,
    mode: 'date',
    value: date,
    onPick: saveDate,
  });
  const dateText = formatDate(date, 'medium', t);
  const isChanged = date !== customaryDate;
  const secondaryColor = isNext ? 'onBrandFill' : 'textSecondary';
  const detailLines = [
    formatParsiDay(convertToParsiDate(date, event.reckoning), t),
    getTimeOfDayNote(observance, t),
  ];
  return (
    <>
      <ListRow
        title={joinDetails(name, isNext && formatDaysUntil(date, today, t))}
        accessibilityHint={t('remembrance.dateChange.hint')}
        isHighlighted={isNext}
        trailing={<Icon icon={Pencil} color={secondaryColor} />}
        onPress={openPicker}
      >
        <AppText color={isNext ? 'accentFill' : 'personalEvent'}>
          {isChanged ? t('remembrance.dateChange.changedDate', { date: dateText }) : dateText}
        </AppText>
        <AppText variant="secondary" color={secondaryColor}>
          {detailLines.filter(Boolean).join('\n')}
        </AppText>
      </ListRow>
      {isChanged && (
        <Button
          label={t('remembrance.dateChange.restore', { date: formatDate(customaryDate, 'long', t) })}
          icon={Undo}
          variant="text"
          onPress={() => void saveDate(customaryDate)}
        />
      )}
      {errorCode !== null && <Notice isError message={formatError(errorCode, event, t)} />}
      {pickerSheet}
    </>
  );
}
