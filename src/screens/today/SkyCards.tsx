import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { IconBadge } from '../../components/atoms/Badge';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Row';
import { CHOGHADIYA_QUALITIES } from '../../features/times/choghadiya';
import type { DaySchedule } from '../../features/times/daySchedule';
import { computeMoonPhase } from '../../features/times/moon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCityTimeFormatter, useClockValue } from '../../hooks/useClock';
import { useCurrentInterval } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { LARGE_FONT_SCALE, spacing } from '../../theme/metrics';
import type { Choghadiya } from '../../types/times';
import { MoonCard } from '../shared/MoonCard';
import { QUALITY_COLORS, QualityLabel } from '../shared/QualityLabel';

/** The moon is redrawn this many times in each cycle. */
const MOON_FRAME_COUNT = 200;

function ChoghadiyaSummary({ choghadiya }: { choghadiya: Choghadiya }) {
  const t = useTranslator();
  const formatTime = useCityTimeFormatter();
  const quality = CHOGHADIYA_QUALITIES[choghadiya.id];
  return (
    <>
      <Row style={styles.badgeRow}>
        <IconBadge icon={Hourglass} color={QUALITY_COLORS[quality]} />
        <QualityLabel quality={quality} />
      </Row>
      <View>
        <AppText variant="secondary" color="textSecondary">
          {t('times.choghadiya')}
        </AppText>
        <Row canWrap style={styles.nameRow}>
          <AppText variant="bodyStrong">{t(`times.choghadiyas.${choghadiya.id}`)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('today.choghadiyaEnd', { time: formatTime(choghadiya.endMs) })}
          </AppText>
        </Row>
      </View>
    </>
  );
}

/** The moon beside the current Choghadiya. */
export function SkyCards({ schedule }: { schedule: DaySchedule }) {
  const navigation = useAppNavigation();
  const choghadiya = useCurrentInterval(schedule.choghadiyas);
  const moonPhase = useClockValue(
    nowMs => Math.round(computeMoonPhase(nowMs) * MOON_FRAME_COUNT) / MOON_FRAME_COUNT,
  );
  const isSideBySide = useWindowDimensions().fontScale < LARGE_FONT_SCALE;
  return (
    <View style={[styles.cards, isSideBySide && styles.row]}>
      <MoonCard date={schedule.date} phase={moonPhase} style={isSideBySide && styles.column} />
      {choghadiya && (
        <Card
          fill="surfaceRaised"
          onPress={() => navigation.navigate('Times', { section: 'choghadiya' })}
          style={isSideBySide && styles.column}
        >
          <ChoghadiyaSummary choghadiya={choghadiya} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  badgeRow: { justifyContent: 'space-between' },
  nameRow: { alignItems: 'baseline', rowGap: 0 },
});
