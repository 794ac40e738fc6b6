import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Row';
import { Section } from '../../components/molecules/Section';
import { getOccurrenceKey } from '../../features/agenda/occurrenceText';
import { listPageOccurrences } from '../../features/calendarPage/calendarDays';
import { getPageRange } from '../../features/calendarPage/pageRange';
import { useCalendarDays } from '../../hooks/useCalendarDays';
import type { MessageKey } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';
import { OccurrenceRow } from '../shared/OccurrenceRow';
import { DayMarker, type MarkerKind } from './DayMarker';

const ROW_BATCH_SIZE = 20;

const LEGEND_ENTRIES: [MarkerKind, MessageKey][] = [
  ['festival', 'calendar.legend.festival'],
  ['event', 'calendar.legend.event'],
  ['agiaryDay', 'calendar.agiaryDay'],
  ['anRoja', 'festivals.byId.an-roja.name'],
  ['amas', 'times.moonDays.amas'],
  ['poonam', 'times.moonDays.poonam'],
];

function Legend() {
  const t = useTranslator();
  return (
    <Row canWrap aria-hidden style={styles.legend}>
      {LEGEND_ENTRIES.map(([kind, labelKey]) => (
        <Row key={kind}>
          <DayMarker kind={kind} />
          <AppText variant="label" color="textSecondary">
            {t(labelKey)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

function MonthOccurrences({ date }: { date: IsoDate }) {
  const t = useTranslator();
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const occurrences = listPageOccurrences(useCalendarDays(getPageRange(date, 'month')));
  return (
    occurrences.length > 0 && (
      <Section title={t('calendar.thisMonth')}>
        {occurrences.slice(0, rowCount).map(occurrence => (
          <OccurrenceRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} showsDate />
        ))}
        {occurrences.length > rowCount && (
          <Button
            variant="secondary"
            label={t('calendar.showMore')}
            onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
          />
        )}
      </Section>
    )
  );
}

/** The legend, and the festivals and events of the month of `date`. They change after the grid above them. */
export function MonthSummary({ date }: { date: IsoDate }) {
  const deferredDate = useDeferredValue(date);
  return (
    <>
      <Legend />
      <MonthOccurrences key={deferredDate} date={deferredDate} />
    </>
  );
}

const styles = StyleSheet.create({
  // On a wide phone, `maxWidth` prevents a second row with a single entry.
  legend: {
    maxWidth: 300,
    alignSelf: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
});
