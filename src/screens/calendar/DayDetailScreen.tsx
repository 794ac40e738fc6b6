import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { Section } from '../../components/molecules/Section';
import { HeroCard } from '../../components/organisms/HeroCard';
import { ListContent } from '../../components/organisms/ScrollContent';
import { getOccurrenceKey, listOccurrenceTitles } from '../../features/agenda/occurrenceText';
import { formatDate } from '../../features/calendar/dateFormat';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { formatParsiDate, formatWithReckoning } from '../../features/calendar/parsiNames';
import { listEventReckonings } from '../../features/calendarPage/calendarDays';
import { getItemAt } from '../../features/collections';
import { getDayMood } from '../../features/festivals/festivalMood';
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
import { DayFooter } from './DayFooter';
import { DayTimes } from './DayTimes';

export function DayDetailScreen({ navigation, route }: ScreenProps<'DayDetail'>) {
  const t = useTranslator();
  const { date } = route.params;
  const day = getItemAt(useCalendarDays({ startDate: date, endDate: date }), 0);
  const reckoning = useSetting('reckoning');
  const shareText = useShareText();
  const mood = getDayMood(day.festivals);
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
      footer={<DayFooter date={date} onChangeDate={nextDate => navigation.setParams({ date: nextDate })} />}
    >
      <ListContent
        data={[...day.festivals, ...day.events]}
        keyExtractor={getOccurrenceKey}
        renderItem={({ item }) => <OccurrenceRow occurrence={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <HeroCard
              gahId={mood === 'solemn' ? 'aiwisruthrem' : 'havan'}
              mood={mood === 'joyful' ? mood : undefined}
            >
              <ParsiDateHeading parsiDate={day.parsiDate} namesReckoning={otherReckonings.length > 0} />
              {otherReckonings.map(otherReckoning => (
                <AppText key={otherReckoning} variant="secondaryStrong" color="accentFill">
                  {formatDateIn(otherReckoning)}
                </AppText>
              ))}
            </HeroCard>
            <ObservanceTags observances={day.observances} />
            <Section title={t('calendar.day.occurrences')} />
          </View>
        }
        ListFooterComponent={<DayTimes date={date} />}
        ListEmptyComponent={<AppText color="textSecondary">{t('calendar.day.empty')}</AppText>}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs } });
