import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { DisplayName } from '../../components/atoms/DisplayName';
import { HeroCard } from '../../components/organisms/HeroCard';
import { getGahName } from '../../features/calendar/parsiNames';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useCurrentGah } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import { useRemainingText } from '../shared/useRemainingText';

function Countdown({ endMs }: { endMs: number }) {
  const remainingText = useRemainingText(endMs);
  return (
    <Card fill="accentFill" style={styles.countdown}>
      <AppText variant="heading" color="onAccentFill" isCentered>
        {remainingText}
      </AppText>
    </Card>
  );
}

/** The running Gah. It stays on other dates too, so that the arrows under it do not move. */
export function TimesHero() {
  const t = useTranslator();
  const formatTime = useCityTimeFormatter();
  const gah = useCurrentGah();
  return (
    gah && (
      <HeroCard gahId={gah.id}>
        <View accessible>
          <AppText variant="secondaryStrong" color="accentFill">
            {t('times.currentGah', { time: formatTime(gah.endMs) })}
          </AppText>
          <DisplayName name={getGahName(gah.id, t)} color="onBrandFill" />
        </View>
        <Countdown endMs={gah.endMs} />
      </HeroCard>
    )
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.sm, borderRadius: radius.lg } });
