import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { ArrowButton } from '../../components/atoms/ArrowButton';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/organisms/HeroCard';
import { formatDate } from '../../features/calendar/dateFormat';
import { isInRange, SELECTABLE_RANGE } from '../../features/calendar/isoDate';
import {
  addPeriods,
  countPages,
  formatPeriod,
  getPrintedRange,
  type PrintPeriod,
} from '../../features/wallCalendar/printPeriod';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';
import { PageThumbnail } from './PageThumbnail';

type Props = { period: PrintPeriod; onChangeDate(date: IsoDate): void };

function StepButton({ period, direction, onChangeDate }: Props & { direction: 'previous' | 'next' }) {
  const t = useTranslator();
  const date = addPeriods(period, direction === 'next' ? 1 : -1);
  return (
    <ArrowButton
      direction={direction === 'next' ? 'right' : 'left'}
      label={t(`print.units.${period.unit}.${direction}`)}
      isDisabled={!isInRange(date, SELECTABLE_RANGE)}
      onPress={() => onChangeDate(date)}
    />
  );
}

export function PeriodStepper({ period, onChangeDate }: Props) {
  const t = useTranslator();
  const { startDate, endDate } = getPrintedRange(period);
  const rangeText = t('dates.range', {
    startDate: formatDate(startDate, 'monthAndYear', t),
    endDate: formatDate(endDate, 'monthAndYear', t),
  });
  return (
    <HeroCard>
      <Row style={styles.row}>
        <StepButton period={period} direction="previous" onChangeDate={onChangeDate} />
        <PageThumbnail date={startDate} />
        <StepButton period={period} direction="next" onChangeDate={onChangeDate} />
      </Row>
      <View accessible accessibilityLiveRegion="polite">
        <AppText variant="heading" color="onBrandFill" isCentered>
          {formatPeriod(period, t)}
        </AppText>
        {period.unit === 'parsiYear' && (
          <AppText variant="secondary" color="onBrandFill" isCentered>
            {rangeText}
          </AppText>
        )}
        <AppText variant="secondary" color="onBrandFill" isCentered>
          {t('print.pageCount', { count: countPages(period) })}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
