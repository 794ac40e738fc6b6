import { StyleSheet, View } from 'react-native';
import { CHALK_BORDER } from '../../assets/artwork/chalk';
import { VASE } from '../../assets/artwork/vase';
import { AppText } from '../../components/atoms/AppText';
import { Artwork } from '../../components/atoms/Artwork';
import { Touchable } from '../../components/atoms/Touchable';
import { formatFestivalDay, getOccurrenceTitle } from '../../features/agenda/occurrenceText';
import { formatGreeting } from '../../features/festivals/festivalMood';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import type { FestivalOccurrence } from '../../types/festival';
import { HeroTitle } from '../shared/HeroTitle';

/** Names the day's leading festival at the top of the hero. A tap opens its detail. */
export function FestivalBanner({ festival, isJoyful }: { festival: FestivalOccurrence; isJoyful: boolean }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const name = getOccurrenceTitle(festival, t);
  const openFestival = () => navigation.navigate('FestivalDetail', { festivalId: festival.rule.id });
  const details = (
    <AppText variant="secondaryStrong" color="onBrandFill" isCentered={isJoyful} maxFontSizeMultiplier={1.5}>
      {[formatGreeting(festival.rule, t), formatFestivalDay(festival, t)].filter(Boolean).join('\n')}
    </AppText>
  );

  return isJoyful ? (
    <Touchable onPress={openFestival} pressedStyle={styles.pressed}>
      <HeroTitle name={name} color="accentFill" isCentered />
      {details}
      <Artwork drawing={CHALK_BORDER} style={styles.chalk} />
    </Touchable>
  ) : (
    <Touchable fill="heroPanel" onPress={openFestival} style={styles.panel} pressedStyle={styles.pressed}>
      <View style={styles.text}>
        <AppText variant="heading" color="accentFill" maxFontSizeMultiplier={1.3}>
          {name}
        </AppText>
        {details}
      </View>
      <Artwork drawing={VASE} style={styles.vase} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chalk: { width: 180, alignSelf: 'center', marginTop: spacing.xs, marginBottom: -spacing.md },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginTop: -spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
  vase: { width: 76 },
  pressed: { opacity: 0.7 },
});
