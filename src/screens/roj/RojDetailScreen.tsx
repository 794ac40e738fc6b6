import BookMarked from 'lucide-react-native/icons/book-marked';
import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { buildDateRange } from '../../features/calendar/isoDate';
import { ROJ_COUNT } from '../../features/calendar/parsiDate';
import { formatNamedDay } from '../../features/calendar/parsiNames';
import { getItemAt } from '../../features/collections';
import { getDayMeaning } from '../../features/festivals/dayMeaning';
import { listNextNamedDayDates } from '../../features/festivals/festivalOccurrences';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { DetailHero } from '../festivals/DetailHero';
import { NEXT_DATE_COUNT, NextDatesSection } from '../festivals/NextDatesSection';
import { useUpcomingOptions } from '../festivals/useUpcomingOptions';
import { DayPrayerList } from '../prayers/DayPrayerList';
import { StackScreen } from '../shared/StackScreen';
import { NAMED_DAY_ICONS } from './NamedDayRow';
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

export function RojDetailScreen({ route }: ScreenProps<'RojDetail'>) {
  const { day } = route.params;
  const nameScript = useSetting('nameScript');
  const nextRanges = listNextNamedDayDates(day, NEXT_DATE_COUNT, useUpcomingOptions()).map(date =>
    buildDateRange(date, 1),
  );
  const { yazad, avestanName, meaning, significance, customaryPrayers } = getDayMeaning(day);
  return (
    <StackScreen
      title={day.kind === 'roj' ? `Roj ${day.rojIndex} of ${ROJ_COUNT}` : `Gatha day ${day.gathaIndex}`}
    >
      <ScrollContent>
        <DetailHero
          icon={NAMED_DAY_ICONS[day.kind]}
          name={formatNamedDay(day, nameScript)}
          summary={meaning}
          nextRange={getItemAt(nextRanges, 0)}
        />
        <AppText>{significance}</AppText>
        {avestanName !== null && (
          <Card>
            {yazad !== null && <LabelledValue label="Dedicated to" value={yazad} />}
            <LabelledValue label="Avestan name" value={avestanName} />
          </Card>
        )}
        <Section title="Prayers">
          <DayPrayerList day={day} />
          {customaryPrayers.map(title => (
            <ListRow
              key={title}
              icon={BookMarked}
              iconColor="textSecondary"
              title={title}
              subtitle="Read it in your Khordeh Avesta"
            />
          ))}
        </Section>
        {day.kind === 'roj' && <SalgrehSection rojIndex={day.rojIndex} />}
        <NextDatesSection ranges={nextRanges} />
      </ScrollContent>
    </StackScreen>
  );
}
