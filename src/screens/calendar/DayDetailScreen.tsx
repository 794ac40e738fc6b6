import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { HeroCard } from '../../components/organisms/HeroCard';
import { ListContent } from '../../components/organisms/ScrollContent';
import { getOccurrenceKey, listOccurrenceTitles } from '../../features/agenda/occurrenceText';
import { formatDate } from '../../features/calendar/dateFormat';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { formatParsiDate, formatWithReckoning } from '../../features/calendar/parsiNames';
import { listEventReckonings } from '../../features/calendarPage/calendarDays';
import { getItemAt } from '../../features/collections';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import { useSetting } from '../../hooks/useSettings';
import { useShareText } from '../../hooks/useShareText';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { RECKONINGS, type Reckoning } from '../../types/calendar';
import { ObservanceTags } from '../shared/ObservanceTags';
import { OccurrenceRow } from '../shared/OccurrenceRow';
import { ParsiDateHeading } from '../shared/ParsiDateHeading';
import { StackScreen } from '../shared/StackScreen';

export function DayDetailScreen({ navigation, route }: ScreenProps<'DayDetail'>) {
  const t = useTranslator();
  const { date } = route.params;
  const day = getItemAt(useCalendarDays({ startDate: date, endDate: date }), 0);
  const reckoning = useSetting('reckoning');
  const shareText = useShareText();
  const usedReckonings = [
    route.params.reckoning,
    ...listEventReckonings(day.events.map(({ event }) => event)),
  ];
  const otherReckonings = RECKONINGS.filter(value => value !== reckoning && usedReckonings.includes(value));

  function formatDateIn(dateReckoning: Reckoning): string {
    return formatWithReckoning(formatParsiDate(convertToParsiDate(date, dateReckoning), t), dateReckoning, t);
  }

  function shareDate(): void {
    const parsiDateTexts = [reckoning, ...otherReckonings].map(formatDateIn);
    shareText(
      [formatDate(date, 'full', t), ...parsiDateTexts, ...listOccurrenceTitles(day.festivals, t)].join('\n'),
    );
  }

  return (
    <StackScreen
      title={formatDate(date, 'medium', t)}
      actions={<IconButton icon={Share} label={t('calendar.day.share')} onPress={shareDate} />}
      footer={
        <Button
          icon={Plus}
          label={t('events.add')}
          onPress={() => navigation.navigate('EventEditor', { initialValues: { date } })}
        />
      }
    >
      <ListContent
        data={[...day.festivals, ...day.events]}
        keyExtractor={getOccurrenceKey}
        renderItem={({ item }) => <OccurrenceRow occurrence={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <HeroCard>
              <ParsiDateHeading parsiDate={day.parsiDate} namesReckoning={otherReckonings.length > 0} />
              {otherReckonings.map(otherReckoning => (
                <AppText key={otherReckoning} variant="secondaryStrong" color="accentFill">
                  {formatDateIn(otherReckoning)}
                </AppText>
              ))}
              {day.moonDay && (
                <Row>
                  <Pill label={t(`calendar.day.moonDays.${day.moonDay}`)} />
                </Row>
              )}
            </HeroCard>
            <ObservanceTags observances={day.observances} />
            <ListRow
              icon={Clock}
              title={t('calendar.day.times')}
              onPress={() => navigation.navigate('Times', { date })}
            />
            <Section title={t('calendar.day.occurrences')} />
          </View>
        }
        ListEmptyComponent={<AppText color="textSecondary">{t('calendar.day.empty')}</AppText>}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs } });
