import BookOpen from 'lucide-react-native/icons/book-open';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { IconBadge } from '../../components/atoms/Badge';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { formatNamedDay } from '../../features/calendar/parsiNames';
import { getDayMeaning } from '../../features/festivals/dayMeaning';
import { findRojInvocation } from '../../features/prayers/prayerCatalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import type { NamedDay } from '../../types/calendar';
import { useInvocationLines } from './useInvocationLines';

/** At a larger size, the longest word of an invocation would be cut on a narrow phone. */
const MAX_VERSE_FONT_SCALE = 1.25;

function Invocation({ rojIndex }: { rojIndex: number }) {
  const lines = useInvocationLines(rojIndex);
  return (
    <AppText variant="prayer" isCentered maxFontSizeMultiplier={MAX_VERSE_FONT_SCALE}>
      {lines.join('\n')}
    </AppText>
  );
}

/** The invocation and the meaning of a Roj. A Gatha day has no invocation. */
export function VerseCard({ day }: { day: NamedDay }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { meaning, significance } = getDayMeaning(day, t);

  function openPrayer(): void {
    const invocation = day.kind === 'roj' ? findRojInvocation(day.rojIndex) : undefined;
    if (invocation) {
      navigation.navigate('PrayerReader', { prayerId: invocation.id });
    } else {
      navigation.navigate('RojDetail', { day });
    }
  }

  return (
    <Card fill="surfaceRaised" style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={Flame} color="accent" />
        <AppText role="heading" variant="secondaryStrong" color="accent" isCentered>
          {formatNamedDay(day, t)}
        </AppText>
      </View>
      {day.kind === 'roj' && <Invocation rojIndex={day.rojIndex} />}
      <View>
        <AppText variant="bodyStrong" isCentered>
          {meaning}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {significance}
        </AppText>
      </View>
      <Button variant="secondary" icon={BookOpen} label={t('today.prayer')} onPress={openPrayer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.xs, paddingTop: spacing.lg, borderRadius: radius.lg },
  header: { alignItems: 'center', gap: spacing.xs },
});
