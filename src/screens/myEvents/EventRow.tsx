import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { DateBadge } from '../../components/atoms/Badge';
import { Pill } from '../../components/atoms/Pill';
import { CheckboxRow } from '../../components/molecules/CheckboxRow';
import { ListRow } from '../../components/molecules/ListRow';
import { getDeviceDate, listUpcomingOccurrences, type DeviceDay } from '../../features/events/deviceDay';
import { formatEventCountdown } from '../../features/events/eventText';
import { formatOccurrenceLabel } from '../../features/events/occurrenceLabel';
import { formatOmissions, formatTypeAndDay } from '../../features/myEvents/eventRowText';
import { joinDetails } from '../../features/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { EventContent } from '../../types/event';
import { EVENT_ICONS } from './eventIcons';

type Props = {
  event: EventContent;
  day: DeviceDay;
  showsNextDate: boolean;
  isDuplicate: boolean;
  /** With a value the row is a checkbox, and without one it opens the event. */
  isSelected?: boolean;
  onToggle(eventId: string): void;
};

function useSubtitleAndBadge({ event, day, showsNextDate }: Props) {
  const t = useTranslator();
  const hourFormat = useHourFormat();
  const [occurrence] = listUpcomingOccurrences(event, day, 1);
  if (!showsNextDate || !occurrence) {
    return {
      subtitle: joinDetails(formatTypeAndDay(event, t), !occurrence && t('myEvents.passed')),
      icon: EVENT_ICONS[event.type],
    };
  }
  return {
    subtitle: joinDetails(
      formatOccurrenceLabel(occurrence, t),
      formatEventCountdown(occurrence, day, hourFormat, t),
    ),
    leading: <DateBadge date={getDeviceDate(occurrence, day.timeZone)} color="personalEvent" />,
  };
}

export const EventRow = memo(function EventRow(props: Props) {
  const { event, day, isDuplicate, isSelected, onToggle } = props;
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const { subtitle, ...badgeProps } = useSubtitleAndBadge(props);
  const omissions = formatOmissions(event, day.today, t);
  const remarks = (
    <>
      {omissions !== '' && (
        <AppText variant="secondary" color="accent">
          {omissions}
        </AppText>
      )}
      {isDuplicate && (
        <View style={styles.pill}>
          <Pill label={t('myEvents.duplicates.label')} />
        </View>
      )}
    </>
  );
  return isSelected === undefined ? (
    <ListRow
      {...badgeProps}
      iconColor="personalEvent"
      title={event.title}
      subtitle={subtitle}
      onPress={() => navigate('EventDetail', { eventId: event.id })}
    >
      {remarks}
    </ListRow>
  ) : (
    <CheckboxRow
      title={event.title}
      subtitle={subtitle}
      isChecked={isSelected}
      onChange={() => onToggle(event.id)}
    >
      {remarks}
    </CheckboxRow>
  );
});

const styles = StyleSheet.create({ pill: { alignItems: 'flex-start', paddingTop: spacing.xxs } });
