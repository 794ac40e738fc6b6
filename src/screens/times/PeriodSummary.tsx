import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { formatList } from '../../features/text';
import type { ChoghadiyaQuality } from '../../features/times/choghadiya';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import type { Interval } from '../../types/times';
import { QualityLabel } from '../shared/QualityLabel';

type Props = { name: string; interval: Interval; isCurrent: boolean; quality?: ChoghadiyaQuality };

/** The text of a Gah or a Choghadiya. The current one must be on the brand fill. */
export function PeriodSummary({ name, interval, isCurrent, quality }: Props) {
  const t = useTranslator();
  const formatTime = useCityTimeFormatter();
  const startTime = formatTime(interval.startMs);
  const endTime = formatTime(interval.endMs);
  const labelItems = [
    name,
    t('times.period.range', { startTime, endTime }),
    quality && t(`times.qualities.${quality}`),
    isCurrent && t('times.period.current'),
  ];
  return (
    <Row canWrap accessible role="group" aria-label={formatList(labelItems, t)} style={styles.summary}>
      <View style={styles.text}>
        {/* At a larger size, "Aiwisruthrem" does not fit beside its bell. */}
        <AppText variant="bodyStrong" color={isCurrent ? 'onBrandFill' : 'text'} maxFontSizeMultiplier={1.8}>
          {name}
        </AppText>
        <AppText variant="secondary" color={isCurrent ? 'onBrandFill' : 'textSecondary'}>
          {`${startTime} – ${endTime}`}
        </AppText>
      </View>
      {(isCurrent || quality) && (
        <View style={styles.status}>
          {isCurrent && <Pill label={t('common.now')} />}
          {quality && <QualityLabel quality={quality} isHighlighted={isCurrent} />}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, rowGap: 0 },
  text: { flexGrow: 1, flexShrink: 1 },
  status: { alignItems: 'center' },
});
