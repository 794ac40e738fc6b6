import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Prompt } from '../../components/molecules/Prompt';
import { ListContent } from '../../components/organisms/ScrollContent';
import type { AgendaFilter, AgendaRow } from '../../features/agenda/agendaRows';
import { getOccurrenceKey } from '../../features/agenda/occurrenceText';
import { formatDate } from '../../features/calendar/dateFormat';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { SyncNotices } from '../shared/SyncNotices';
import { OccurrenceRow } from '../shared/OccurrenceRow';
import { TabScreen } from '../shared/TabScreen';
import { AgendaDateHeader } from './AgendaDateHeader';
import { useAgenda } from './useAgenda';

const FILTERS: AgendaFilter[] = ['all', 'festivals', 'mine'];

function getRowKey(row: AgendaRow): string {
  return row.kind === 'dateHeader' ? row.date : getOccurrenceKey(row);
}

function renderRow({ item }: { item: AgendaRow }) {
  return item.kind === 'dateHeader' ? (
    <AgendaDateHeader date={item.date} />
  ) : (
    <OccurrenceRow occurrence={item} />
  );
}

export function AgendaScreen() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const refreshProps = useSyncRefresh();
  const { rows, endDate, filter, selectFilter, loadNextPage } = useAgenda();
  // A list shorter than the screen reports its end at once, and would fill up with later years unasked.
  const [hasScrolled, setHasScrolled] = useState(false);

  function changeFilter(nextFilter: AgendaFilter): void {
    selectFilter(nextFilter);
    setHasScrolled(false);
  }

  return (
    <TabScreen
      actions={
        <IconButton isPrimary icon={Plus} label={t('events.add')} onPress={() => navigate('EventEditor')} />
      }
    >
      <ListContent
        {...refreshProps}
        testID="agenda-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        onScroll={() => setHasScrolled(true)}
        onEndReached={hasScrolled ? loadNextPage : undefined}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <View style={styles.header}>
            <Row canWrap style={styles.titleRow}>
              <AppText role="heading" variant="title" color="brand">
                {t('agenda.title')}
              </AppText>
              <Row canWrap>
                <Button
                  variant="secondary"
                  label={t('agenda.allFestivals')}
                  onPress={() => navigate('Festivals')}
                />
                <Button
                  variant="secondary"
                  label={t('myEvents.title')}
                  onPress={() => navigate('MyEvents')}
                />
              </Row>
            </Row>
            <SyncNotices />
            <ChipGroup
              label={t('agenda.filterLabel')}
              options={FILTERS.map(value => ({ value, label: t(`agenda.filters.${value}`) }))}
              value={filter}
              onChange={changeFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <Prompt icon={CalendarHeart} title={t('agenda.emptyTitle')} message={t('agenda.emptyMessage')} />
        }
        ListFooterComponent={
          loadNextPage && (
            <View style={styles.footer}>
              <AppText variant="secondary" color="textSecondary" isCentered>
                {t('agenda.shownUntil', { date: formatDate(endDate, 'long', t) })}
              </AppText>
              <Button variant="secondary" label={t('agenda.showLater')} onPress={loadNextPage} />
            </View>
          )
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  titleRow: { justifyContent: 'space-between' },
  footer: { gap: spacing.xs, paddingTop: spacing.md },
});
