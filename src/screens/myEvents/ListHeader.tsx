import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Chip } from '../../components/atoms/Chip';
import { Row } from '../../components/atoms/Row';
import { Notice } from '../../components/molecules/Notice';
import { SelectField } from '../../components/organisms/SelectField';
import { EVENT_ORDERS } from '../../features/myEvents/eventOrder';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { EventList } from './useEventList';
import type { Selection } from './useSelection';

type Props = { list: EventList; selection: Selection };

/** A field is not sized by its text, so these decide whether the two fit side by side. */
const MIN_FIELD_WIDTHS = { noFilter: 110, filter: 200, order: 160 };

function ListOptions({ list }: { list: EventList }) {
  const t = useTranslator();
  const { fontScale } = useWindowDimensions();
  const filterWidth = list.filter === 'all' ? MIN_FIELD_WIDTHS.noFilter : MIN_FIELD_WIDTHS.filter;
  const filterOptions = list.filterCounts
    .filter(({ count }) => count > 0)
    .map(({ value, count }) => ({
      value,
      label: t(`myEvents.filters.${value}`),
      description: t('common.eventCount', { count }),
    }));
  return (
    <Row canWrap>
      <View style={[styles.option, { flexBasis: filterWidth * fontScale }]}>
        <SelectField
          label={t('myEvents.filterLabel')}
          options={filterOptions}
          value={list.filter}
          onChange={list.setFilter}
        />
      </View>
      {list.filter !== 'duplicates' && (
        <View style={[styles.option, { flexBasis: MIN_FIELD_WIDTHS.order * fontScale }]}>
          <SelectField
            label={t('myEvents.orderLabel')}
            options={EVENT_ORDERS.map(value => ({ value, label: t(`myEvents.orders.${value}`) }))}
            value={list.order}
            onChange={list.setOrder}
          />
        </View>
      )}
    </Row>
  );
}

/** Among duplicates it never selects a whole group, so a deletion leaves one event of each. */
function SelectionChip({ list: { events, filter, duplicateIds }, selection }: Props) {
  const t = useTranslator();
  const { selectedIds, selectedEvents, selectEvents } = selection;
  if (selectedIds === null) {
    return <Chip label={t('myEvents.selection.start')} onPress={() => selectEvents([])} />;
  }
  const candidates = filter === 'duplicates' ? events.filter(({ id }) => duplicateIds.has(id)) : events;
  if (selectedEvents.length >= candidates.length) {
    return <Chip label={t('myEvents.selection.none')} onPress={() => selectEvents([])} />;
  }
  return (
    <Chip
      label={t(filter === 'duplicates' ? 'myEvents.duplicates.select' : 'myEvents.selection.all')}
      onPress={() => selectEvents(candidates)}
    />
  );
}

export function ListHeader({ list, selection }: Props) {
  const t = useTranslator();
  const { events, filter, duplicateIds, setFilter } = list;
  return (
    <View style={styles.header}>
      {filter === 'all' && duplicateIds.size > 0 && (
        <Notice
          icon={Copy}
          message={t('myEvents.duplicates.notice', { count: duplicateIds.size })}
          action={{ label: t('myEvents.duplicates.review'), onPress: () => setFilter('duplicates') }}
        />
      )}
      <ListOptions list={list} />
      {filter === 'duplicates' && (
        <AppText variant="secondary" color="textSecondary">
          {t('myEvents.duplicates.hint')}
        </AppText>
      )}
      <Row canWrap style={styles.countRow}>
        <AppText variant="bodyStrong" color="textSecondary">
          {t('common.eventCount', { count: events.length })}
        </AppText>
        <SelectionChip list={list} selection={selection} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  option: { flexGrow: 1, flexShrink: 1 },
  countRow: { justifyContent: 'space-between' },
});
