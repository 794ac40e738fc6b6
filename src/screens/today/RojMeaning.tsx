import BookOpen from 'lucide-react-native/icons/book-open';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Section } from '../../components/molecules/Section';
import { formatNamedDay } from '../../features/calendar/parsiNames';
import { getDayMeaning } from '../../features/festivals/dayMeaning';
import { findRojInvocation } from '../../features/prayers/prayerCatalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import type { NamedDay } from '../../types/calendar';

export function RojMeaning({ day }: { day: NamedDay }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { meaning, significance } = getDayMeaning(day, t);

  // The lookup is in the handler, so that the prayer texts are not loaded at launch.
  function openPrayer(): void {
    const invocation = day.kind === 'roj' ? findRojInvocation(day.rojIndex) : undefined;
    if (invocation) {
      navigation.navigate('PrayerReader', { prayerId: invocation.id });
    } else {
      navigation.navigate('RojDetail', { day });
    }
  }

  return (
    <Section title={t('today.aboutDay', { day: formatNamedDay(day, t) })}>
      <Card>
        <AppText variant="bodyStrong" color="accent">
          {meaning}
        </AppText>
        <AppText>{significance}</AppText>
        <Button variant="secondary" icon={BookOpen} label={t('today.prayer')} onPress={openPrayer} />
      </Card>
    </Section>
  );
}
