import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import Heart from 'lucide-react-native/icons/heart';
import InfinityLoop from 'lucide-react-native/icons/infinity';
import Leaf from 'lucide-react-native/icons/leaf';
import Sparkle from 'lucide-react-native/icons/sparkle';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { AppText } from '../../components/atoms/AppText';
import { Section } from '../../components/molecules/Section';
import { ListContent } from '../../components/organisms/ScrollContent';
import { OMITTED_PRAYERS } from '../../data/omittedPrayers';
import type { Occasion } from '../../features/prayers/prayerCatalog';
import { listPrayerGroups, type PrayerGroup } from '../../features/prayers/prayerGroups';
import { useTranslator } from '../../i18n/useTranslator';
import { TabScreen } from '../shared/TabScreen';
import { CurrentPrayers } from './CurrentPrayers';
import { KhordehAvestaCard } from '../shared/KhordehAvestaCard';
import { PrayerRow } from '../shared/PrayerRow';

const OCCASION_ICONS: Record<Occasion, LucideIcon> = {
  kusti: InfinityLoop,
  daily: BookOpen,
  workAndTravel: Compass,
  worship: Flame,
  blessings: Heart,
  remembrance: Flower,
  nature: Leaf,
  closing: Sparkle,
  gahDedications: SunMoon,
  rojInvocations: CalendarDays,
};

const GROUPS_PER_BATCH = 3;

function OccasionSection({ occasion, prayers }: PrayerGroup) {
  const t = useTranslator();
  return (
    <Section title={t(`prayers.occasions.${occasion}`)}>
      {prayers.map(prayer => (
        <PrayerRow key={prayer.id} prayer={prayer} icon={OCCASION_ICONS[occasion]} />
      ))}
    </Section>
  );
}

export function PrayersScreen() {
  const t = useTranslator();
  return (
    <TabScreen>
      <ListContent
        data={listPrayerGroups()}
        keyExtractor={group => group.occasion}
        renderItem={({ item }) => <OccasionSection {...item} />}
        initialNumToRender={GROUPS_PER_BATCH}
        maxToRenderPerBatch={GROUPS_PER_BATCH}
        ListHeaderComponent={
          <>
            <AppText role="heading" variant="title" color="brand">
              {t('prayers.title')}
            </AppText>
            <CurrentPrayers />
          </>
        }
        ListFooterComponent={
          <Section title={t('prayers.otherPrayers.title')}>
            <AppText color="textSecondary">{t('prayers.otherPrayers.message')}</AppText>
            <KhordehAvestaCard titles={OMITTED_PRAYERS.map(({ id }) => t(`prayers.omitted.${id}`))} />
          </Section>
        }
      />
    </TabScreen>
  );
}
