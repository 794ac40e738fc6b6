import { StyleSheet, View } from 'react-native';
import { LAMP } from '../../assets/artwork/lamp';
import { VASE } from '../../assets/artwork/vase';
import { AppText } from '../../components/atoms/AppText';
import { Artwork } from '../../components/atoms/Artwork';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/organisms/HeroCard';
import type { Mood } from '../../features/festivals/festivalMood';
import { formatFestivalDates } from '../../features/festivals/festivalText';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { DateRange } from '../../types/calendar';
import { HeroTitle } from '../shared/HeroTitle';
import { useCountdownText } from '../shared/useCountdownText';

type Props = { caption?: string; name: string; summary: string; nextRange: DateRange; mood?: Mood };

/** The top card of Festival Detail and Roj Detail. */
export function DetailHero({ caption, name, summary, nextRange, mood }: Props) {
  const t = useTranslator();
  const countdownText = useCountdownText(nextRange);
  return (
    <HeroCard mood={mood}>
      {mood === 'solemn' && <Artwork drawing={VASE} style={styles.artwork} />}
      {mood === 'ordinary' && <Artwork drawing={LAMP} style={styles.artwork} />}
      <View style={styles.text}>
        {caption !== undefined && (
          <AppText variant="secondaryStrong" color="accentFill">
            {caption}
          </AppText>
        )}
        <HeroTitle role="heading" name={name} color="onBrandFill" />
        <AppText color="onBrandFill" maxFontSizeMultiplier={1.4}>
          {summary}
        </AppText>
      </View>
      <Row canWrap>
        <Pill label={countdownText} />
        <AppText variant="secondaryStrong" color="onBrandFill" style={styles.dates}>
          {formatFestivalDates(nextRange, t)}
        </AppText>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  artwork: { width: 96, alignSelf: 'center' },
  text: { gap: spacing.xxs },
  dates: { flexShrink: 1 },
});
