import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { buildDateRange } from '../../features/calendar/isoDate';
import { ROJ_COUNT } from '../../features/calendar/parsiDate';
import { formatNamedDay } from '../../features/calendar/parsiNames';
import { getItemAt } from '../../features/collections';
import { getDayMeaning } from '../../features/festivals/dayMeaning';
import { listNextNamedDayDates } from '../../features/festivals/festivalOccurrences';
import { listDayPrayers } from '../../features/prayers/prayerGroups';
import { useTranslator } from '../../i18n/useTranslator';
import type { NamedDay } from '../../types/calendar';
import { DetailHero } from './DetailHero';
import { NEXT_DATE_COUNT, NextDatesSection } from './NextDatesSection';
import { useUpcomingOptions } from '../shared/useUpcomingOptions';
import { PrayersSection } from './PrayersSection';
import { StackScreen } from '../shared/StackScreen';
import { SalgrehSection } from './SalgrehSection';

function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

/** The screen of a Roj or Gatha day. */
export function NamedDayDetail({ day }: { day: NamedDay }) {
  const t = useTranslator();
  const nextRanges = listNextNamedDayDates(day, NEXT_DATE_COUNT, useUpcomingOptions()).map(date =>
    buildDateRange(date, 1),
  );
  const { yazad, avestanName, meaning, significance } = getDayMeaning(day, t);
  return (
    <StackScreen
      title={
        day.kind === 'roj'
          ? t('roj.title', { number: day.rojIndex, rojCount: ROJ_COUNT })
          : t('dates.parsi.gathaDay', { number: day.gathaIndex })
      }
    >
      <ScrollContent>
        <DetailHero name={formatNamedDay(day, t)} summary={meaning} nextRange={getItemAt(nextRanges, 0)} />
        <AppText>{significance}</AppText>
        {avestanName !== null && (
          <Card>
            {yazad !== null && <LabelledValue label={t('roj.yazad')} value={yazad} />}
            <LabelledValue label={t('roj.avestanName')} value={avestanName} />
          </Card>
        )}
        <PrayersSection prayers={listDayPrayers(day)} />
        {day.kind === 'roj' && <SalgrehSection rojIndex={day.rojIndex} />}
        <NextDatesSection ranges={nextRanges} />
      </ScrollContent>
    </StackScreen>
  );
}
