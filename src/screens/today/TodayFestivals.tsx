import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/atoms/Row';
import type { DayOccurrences } from '../../features/agenda/occurrences';
import { findLeadingFestival, getDayMood } from '../../features/festivals/festivalMood';
import { buildFestivalCard } from '../../features/wishes/greetingCards';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { ObservanceTags } from '../shared/ObservanceTags';
import { OccurrenceRow } from '../shared/OccurrenceRow';
import { WishesButton } from '../shared/WishesButton';

/** What goes with the festival in the hero: its wishes, and the day's other festivals and observances. */
export function TodayFestivals({ day: { date, festivals, observances } }: { day: DayOccurrences }) {
  const t = useTranslator();
  const reckoning = useSetting('reckoning');
  const leadingFestival = findLeadingFestival(festivals);
  const otherFestivals = festivals.filter(festival => festival !== leadingFestival);
  const isJoyful = leadingFestival !== undefined && getDayMood(festivals) === 'joyful';
  if (!isJoyful && otherFestivals.length === 0 && observances.length === 0) {
    return null;
  }
  return (
    <Row canWrap>
      {isJoyful && (
        <View style={styles.wishes}>
          <WishesButton card={buildFestivalCard(leadingFestival.rule, date, reckoning, t)} />
        </View>
      )}
      <ObservanceTags observances={observances} />
      {otherFestivals.map(festival => (
        <View key={festival.rule.id} style={styles.festival}>
          <OccurrenceRow occurrence={festival} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ wishes: { flexGrow: 1, maxWidth: '100%' }, festival: { width: '100%' } });
