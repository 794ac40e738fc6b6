import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Section } from '../../components/molecules/Section';
import { FIRE_TEMPLES, type FireTemple } from '../../data/fireTemples';
import { getNextFestivalRange } from '../../features/festivals/festivalOccurrences';
import { buildTempleSalgreh } from '../../features/festivals/festivalRules';
import { formatDateRule, formatFestivalDates } from '../../features/festivals/festivalText';
import { listTemplesByCity, sortTemples, type TempleListRow } from '../../features/festivals/templesByCity';
import { searchTemples } from '../../features/search/search';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { EventContent } from '../../types/event';
import { useUpcomingOptions } from '../shared/useUpcomingOptions';
import { PermissionNotice } from '../shared/PermissionNotice';
import { NoResults } from '../shared/NoResults';
import { SearchableList } from '../shared/SearchableList';
import { StackScreen } from '../shared/StackScreen';
import { FollowTempleSwitch } from '../shared/FollowTempleSwitch';

const AGIARY_EVENT_VALUES: Partial<EventContent> = {
  type: 'custom',
  repeat: 'yearlyParsi',
  isYearKnown: false,
};

const TempleRow = memo(function TempleRow({ temple }: { temple: FireTemple }) {
  const t = useTranslator();
  const upcomingOptions = useUpcomingOptions();
  const rule = buildTempleSalgreh(temple);
  const ruleText = formatDateRule(rule, upcomingOptions.reckoning, t);
  const dateText = formatFestivalDates(getNextFestivalRange(rule, upcomingOptions), t);
  return (
    <FollowTempleSwitch
      isInList
      templeId={temple.id}
      title={temple.name}
      subtitle={`${ruleText}\n${dateText}`}
    />
  );
});

function getRowKey(row: TempleListRow): string {
  return row.kind === 'cityHeader' ? row.city : row.temple.id;
}

function renderRow({ item }: { item: TempleListRow }) {
  return item.kind === 'cityHeader' ? <Section title={item.city} /> : <TempleRow temple={item.temple} />;
}

export function FireTemplesScreen() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const city = useSetting('city');
  // A switch that is turned on later shows the permission notice itself.
  const [wasAnyFollowed] = useState(useSetting('followedTempleIds').length > 0);
  const [query, setQuery] = useState('');
  const temples = query === '' ? sortTemples(FIRE_TEMPLES, city.name) : searchTemples(query, t);
  return (
    <StackScreen
      title={t('temples.title')}
      footer={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('temples.addAgiary')}
          onPress={() => navigate('EventEditor', { initialValues: AGIARY_EVENT_VALUES })}
        />
      }
    >
      <SearchableList
        label={t('temples.searchLabel')}
        onQueryChange={setQuery}
        data={listTemplesByCity(temples)}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            {query === '' && <AppText color="textSecondary">{t('temples.introduction')}</AppText>}
            {wasAnyFollowed && <PermissionNotice />}
          </View>
        }
        ListEmptyComponent={<NoResults message={t('temples.noResults')} />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
