import BookOpen from 'lucide-react-native/icons/book-open';
import { Section } from '../../components/molecules/Section';
import type { Prayer } from '../../features/prayers/prayerCatalog';
import { useTranslator } from '../../i18n/useTranslator';
import { PrayerRow } from '../shared/PrayerRow';

/** The prayers of a day or a festival. Renders nothing when there are none. */
export function PrayersSection({ prayers }: { prayers: Prayer[] }) {
  const t = useTranslator();
  if (prayers.length === 0) {
    return null;
  }
  return (
    <Section title={t('prayers.title')}>
      {prayers.map(prayer => (
        <PrayerRow key={prayer.id} prayer={prayer} icon={BookOpen} />
      ))}
    </Section>
  );
}
