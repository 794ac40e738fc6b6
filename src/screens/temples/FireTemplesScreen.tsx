import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Section } from '../../components/molecules/Section';
import { FIRE_TEMPLES } from '../../data/fireTemples';
import { formatPlaceName } from '../../features/cities/cityText';
import { buildTempleRows, sortTemples, type TempleListRow } from '../../features/festivals/templesByCity';
import { getAlmanacIndex } from '../../features/search/almanacIndex';
import { searchEventList, searchTemples } from '../../features/search/search';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOwnEvents } from '../../hooks/useEvents';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { EventContent } from '../../types/event';
import { PermissionNotice } from '../shared/PermissionNotice';
import { NoResults } from '../shared/NoResults';
import { SearchableList } from '../shared/SearchableList';
import { StackScreen } from '../shared/StackScreen';
import { OwnTempleRow, TempleRow } from './TempleRows';

const AGIARY_EVENT_VALUES: Partial<EventContent> = {
  type: 'custom',
  repeat: 'yearlyParsi',
  isYearKnown: false,
  isTempleSalgreh: true,
};

export function FireTemplesScreen() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const city = useSetting('city');
  const ownTemples = useOwnEvents().filter(event => event.isTempleSalgreh);
  // A switch that is turned on later stays in its position, and shows the permission notice itself.
  const [initialFollowedIds] = useState(useSetting('followedTempleIds'));
  const [query, setQuery] = useState('');
  const typedTextRef = useRef('');
  const rows =
    query === ''
      ? buildTempleRows(ownTemples, sortTemples(FIRE_TEMPLES, city.name, t), initialFollowedIds)
      : buildTempleRows(searchEventList(query, ownTemples, t), searchTemples(query, t), initialFollowedIds);

  function addAgiary(): void {
    navigate('EventEditor', {
      initialValues: { ...AGIARY_EVENT_VALUES, title: typedTextRef.current.trim() },
    });
  }

  function renderRow({ item }: { item: TempleListRow }) {
    switch (item.kind) {
      case 'myTemplesHeader':
        return <Section title={t('temples.mine')} />;
      case 'cityHeader':
        return <Section title={formatPlaceName(item.city, t)} />;
      case 'ownTemple':
        return <OwnTempleRow event={item.event} />;
      case 'temple':
      case 'followedTemple':
        return <TempleRow temple={item.temple} showsCity={item.kind === 'followedTemple'} />;
    }
  }

  return (
    <StackScreen
      title={t('temples.title')}
      footer={<Button variant="secondary" icon={Plus} label={t('temples.addAgiary')} onPress={addAgiary} />}
    >
      <SearchableList
        label={t('temples.searchLabel')}
        buildIndex={() => getAlmanacIndex(t)}
        onQueryChange={setQuery}
        onTextChange={text => (typedTextRef.current = text)}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            {query === '' && <AppText color="textSecondary">{t('temples.introduction')}</AppText>}
            {initialFollowedIds.length > 0 && <PermissionNotice />}
          </View>
        }
        ListEmptyComponent={<NoResults message={t('temples.noResults')} />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
