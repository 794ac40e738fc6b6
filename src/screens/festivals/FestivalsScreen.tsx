import { useState } from 'react';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Section } from '../../components/molecules/Section';
import { formatDate } from '../../features/calendar/dateFormat';
import { listCalendarRules, ROJ_CELEBRATIONS } from '../../features/festivals/festivalRules';
import { listFestivalsByMonth, type FestivalListRow } from '../../features/festivals/festivalsByMonth';
import { getAlmanacIndex } from '../../features/search/almanacIndex';
import { searchFestivals } from '../../features/search/search';
import { useFestivalSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';
import { NoResults } from '../shared/NoResults';
import { SearchableList } from '../shared/SearchableList';
import { StackScreen } from '../shared/StackScreen';
import { FestivalRow } from '../shared/FestivalRow';
import { useUpcomingOptions } from '../shared/useUpcomingOptions';

type Collection = 'holyDays' | 'roj';

const COLLECTIONS: Collection[] = ['holyDays', 'roj'];

function MonthHeader({ date }: { date: IsoDate }) {
  const t = useTranslator();
  return <Section title={formatDate(date, 'monthAndYear', t)} />;
}

function getRowKey(row: FestivalListRow): string {
  return row.kind === 'monthHeader' ? row.date : row.id;
}

function renderRow({ item }: { item: FestivalListRow }) {
  return item.kind === 'monthHeader' ? <MonthHeader date={item.date} /> : <FestivalRow rule={item} />;
}

export function FestivalsScreen() {
  const t = useTranslator();
  const settings = useFestivalSettings();
  const upcomingOptions = useUpcomingOptions();
  const [query, setQuery] = useState('');
  const [collection, setCollection] = useState<Collection>('holyDays');

  function listRows(): readonly FestivalListRow[] {
    if (query !== '') {
      return searchFestivals(query, settings, t);
    }
    return collection === 'roj'
      ? ROJ_CELEBRATIONS
      : listFestivalsByMonth(listCalendarRules(settings), upcomingOptions);
  }

  return (
    <StackScreen title={t('festivals.title')}>
      <SearchableList
        label={t('festivals.searchLabel')}
        buildIndex={() => getAlmanacIndex(t)}
        onQueryChange={setQuery}
        data={listRows()}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={
          query === '' ? (
            <ChipGroup
              label={t('festivals.collectionLabel')}
              options={COLLECTIONS.map(value => ({ value, label: t(`festivals.collections.${value}`) }))}
              value={collection}
              onChange={setCollection}
            />
          ) : null
        }
        ListEmptyComponent={<NoResults />}
      />
    </StackScreen>
  );
}
