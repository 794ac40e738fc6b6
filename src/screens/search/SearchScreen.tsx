import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Spinner } from '../../components/atoms/Spinner';
import { Prompt } from '../../components/molecules/Prompt';
import { Section } from '../../components/molecules/Section';
import { getAlmanacIndex } from '../../features/search/almanacIndex';
import { addOwnPrayerResults } from '../../features/search/ownPrayerSearch';
import { searchEverything } from '../../features/search/search';
import { buildSearchRows, type SearchGroupId, type SearchRow } from '../../features/search/searchRows';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useOwnPrayers } from '../../hooks/usePrayerLists';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from '../shared/StackScreen';
import { NoResults } from '../shared/NoResults';
import { SearchableList } from '../shared/SearchableList';
import { SearchResultRow } from './SearchResultRow';
import { useEventIndex } from './useEventIndex';

function EmptyState({ query }: { query: string }) {
  const t = useTranslator();
  return query === '' ? (
    <Prompt icon={Search} title={t('search.introduction.title')} message={t('search.introduction.message')} />
  ) : (
    <NoResults />
  );
}

export function SearchScreen() {
  const t = useTranslator();
  const eventIndex = useEventIndex();
  const ownPrayers = useOwnPrayers();
  const deviceDay = useDeviceDay();
  const [query, setQuery] = useState('');
  const [expandedGroupIds, setExpandedGroupIds] = useState<SearchGroupId[]>([]);
  const results =
    query === '' ? [] : addOwnPrayerResults(searchEverything(query, eventIndex, t), query, ownPrayers);
  const isAwaitingEvents = query !== '' && eventIndex === null;

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setExpandedGroupIds([]);
  }

  function renderRow({ item }: { item: SearchRow }) {
    switch (item.kind) {
      case 'groupHeader':
        return <Section title={t(`search.groups.${item.groupId}`)} />;
      case 'result':
        return <SearchResultRow result={item.result} deviceDay={deviceDay} />;
      case 'expandButton':
        return (
          <Button
            variant="text"
            label={t('search.showAll', { count: item.resultCount })}
            onPress={() => setExpandedGroupIds([...expandedGroupIds, item.groupId])}
          />
        );
    }
  }

  return (
    <StackScreen title={t('search.title')}>
      <SearchableList
        autoFocus
        label={t('search.fieldLabel')}
        buildIndex={() => getAlmanacIndex(t)}
        onQueryChange={changeQuery}
        data={buildSearchRows(results, expandedGroupIds)}
        renderItem={renderRow}
        ListEmptyComponent={isAwaitingEvents ? null : <EmptyState query={query} />}
        ListFooterComponent={isAwaitingEvents ? <Spinner label={t('search.searchingEvents')} /> : null}
      />
    </StackScreen>
  );
}
