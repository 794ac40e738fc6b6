import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { formatDate } from '../../features/calendar/dateFormat';
import { addDays, getYear } from '../../features/calendar/isoDate';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { useDeviceToday } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';

export const AgendaDateHeader = memo(function AgendaDateHeader({ date }: { date: IsoDate }) {
  const t = useTranslator();
  const today = useDeviceToday();
  const reckoning = useSetting('reckoning');
  return (
    <View style={styles.header}>
      <Row canWrap>
        <AppText role="heading" variant="heading" color="brand">
          {formatDate(date, getYear(date) === getYear(today) ? 'short' : 'medium', t)}
        </AppText>
        {date < today && <Pill label={t('festivals.countdown.untilSunrise')} />}
        {date === today && <Pill label={t('dates.today')} />}
        {date === addDays(today, 1) && <Pill label={t('dates.tomorrow')} tone="neutral" />}
      </Row>
      <AppText variant="secondary" color="accent">
        {formatParsiDay(convertToParsiDate(date, reckoning), t)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm } });
