import { AppText } from '../../components/atoms/AppText';
import { ListRow } from '../../components/molecules/ListRow';
import { getDeviceDate } from '../../features/events/deviceDay';
import { formatDaysUntil, formatDeviceTime } from '../../features/events/eventText';
import { getObservanceName } from '../../features/events/observanceNames';
import {
  formatObservanceDate,
  formatObservanceGah,
  formatObservanceRoj,
  formatTimeAndPlace,
} from '../../features/events/observanceText';
import { buildObservanceOccurrence, isDateChanged, type Observance } from '../../features/events/remembrance';
import { joinDetails } from '../../features/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceTimeZone, useDeviceToday, useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';

type Props = { event: EventContent; observance: Observance; isNext: boolean; isHighlighted: boolean };

/** One date of a remembrance. A tap opens its ceremony. */
export function ObservanceRow({ event, observance, isNext, isHighlighted }: Props) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const today = useDeviceToday();
  const deviceTimeZone = useDeviceTimeZone();
  const hourFormat = useHourFormat();
  const { id, isUndecided } = observance;
  const occurrence = buildObservanceOccurrence(event, observance);
  const countdown =
    isNext && !isUndecided && formatDaysUntil(getDeviceDate(occurrence, deviceTimeZone), today, t);
  const dateText = formatObservanceDate(observance, 'medium', t);
  const timeAndPlace = formatTimeAndPlace(event, id, hourFormat, t);
  const detailLines = [
    formatDeviceTime(occurrence, deviceTimeZone, hourFormat, t),
    formatObservanceGah(observance, t),
    formatObservanceRoj(observance, event, t) ?? t('remembrance.row.undecidedDay'),
  ];
  return (
    <ListRow
      title={joinDetails(getObservanceName(id, t), countdown)}
      accessibilityHint={t('remembrance.row.hint')}
      isHighlighted={isHighlighted}
      onPress={() => navigate('Ceremony', { eventId: event.id, observanceId: id })}
    >
      <AppText color={isHighlighted ? 'accentFill' : 'personalEvent'}>
        {isDateChanged(observance) ? t('remembrance.row.changedDate', { date: dateText }) : dateText}
      </AppText>
      {timeAndPlace !== '' && (
        <AppText variant="secondaryStrong" color={isHighlighted ? 'onBrandFill' : 'text'}>
          {timeAndPlace}
        </AppText>
      )}
      <AppText variant="secondary" color={isHighlighted ? 'onBrandFill' : 'textSecondary'}>
        {detailLines.filter(Boolean).join('\n')}
      </AppText>
    </ListRow>
  );
}
