import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { Prompt } from '../../components/molecules/Prompt';
import { ListContent } from '../../components/organisms/ScrollContent';
import type { AgendaFilter, AgendaRow } from '../../features/agenda/agendaRows';
import { getOccurrenceKey } from '../../features/agenda/occurrenceText';
import { formatDate } from '../../features/calendar/dateFormat';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { OccurrenceRow } from '../shared/OccurrenceRow';
import { TabScreen } from '../shared/TabScreen';
import { AgendaDateHeader } from './AgendaDateHeader';
import { AgendaHeader } from './AgendaHeader';
import { useAgenda } from './useAgenda';

/** The rows that fit under the header of a tall phone. */
const INITIAL_ROW_COUNT = 7;
/** The scroll offset past which the list offers a way back to today. */
const FAR_SCROLL_OFFSET = 900;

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
  const [isFarFromToday, setIsFarFromToday] = useState(false);
  const listRef = useRef<FlatList<AgendaRow>>(null);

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
        ref={listRef}
        testID="agenda-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        onScroll={({ nativeEvent }) => {
          setHasScrolled(true);
          setIsFarFromToday(nativeEvent.contentOffset.y > FAR_SCROLL_OFFSET);
        }}
        onEndReached={hasScrolled ? loadNextPage : undefined}
        onEndReachedThreshold={1}
        ListHeaderComponent={<AgendaHeader filter={filter} onChangeFilter={changeFilter} />}
        ListEmptyComponent={
          <Prompt icon={CalendarHeart} title={t('agenda.emptyTitle')} message={t('agenda.emptyMessage')} />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {loadNextPage && (
              <>
                <AppText variant="secondary" color="textSecondary" isCentered>
                  {t('agenda.shownUntil', { date: formatDate(endDate, 'long', t) })}
                </AppText>
                <Button variant="secondary" label={t('agenda.showLater')} onPress={loadNextPage} />
              </>
            )}
          </View>
        }
      />
      {isFarFromToday && (
        <View style={styles.backToToday}>
          <Button
            variant="festive"
            icon={ArrowUp}
            label={t('agenda.backToToday')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  backToToday: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center', maxWidth: '90%' },
  // The bottom padding keeps the end of the list clear of the floating button.
  footer: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xxl + spacing.xs },
});
