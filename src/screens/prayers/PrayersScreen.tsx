import BookOpen from 'lucide-react-native/icons/book-open';
import InfinityLoop from 'lucide-react-native/icons/infinity';
import { AppText } from '../../components/atoms/AppText';
import { Deferred } from '../../components/atoms/Deferred';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { getPrayer } from '../../features/prayers/prayerCatalog';
import { listDayPrayers } from '../../features/prayers/prayerGroups';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentSchedule } from '../../hooks/useDaySchedule';
import { useFavouritePrayerIds } from '../../hooks/usePrayerLists';
import { useStoreWhileFocused } from '../../hooks/useStoreWhileFocused';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SECTION_IDS } from '../../types/prayer';
import { PrayerRow } from '../shared/PrayerRow';
import { TabScreen } from '../shared/TabScreen';
import { DailyPrayersHero } from './DailyPrayersHero';
import { OccasionTiles } from './OccasionTiles';
import { PrayerCards } from './PrayerCards';
import { SuggestedPrayers } from './SuggestedPrayers';

const KUSTI = getPrayer('kusti');

/** The Kusti prayers, and the texts that belong to the running Roj or Gatha day. */
function TodayPrayers() {
  const t = useTranslator();
  const { parsiDate } = useCurrentSchedule();
  const dayPrayers = listDayPrayers(parsiDate).filter(({ kind }) => kind !== 'omitted');
  return (
    <Section title={t('prayers.home.today')}>
      <PrayerRow prayer={KUSTI} icon={InfinityLoop} />
      <SuggestedPrayers />
      {dayPrayers.map(prayer => (
        <PrayerRow key={prayer.id} prayer={prayer} icon={BookOpen} />
      ))}
    </Section>
  );
}

export function PrayersScreen() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const bookmarks = useStoreWhileFocused(useRuntime().bookmarkStore, state => state.bookmarks);
  const favouriteIds = useFavouritePrayerIds();
  return (
    <TabScreen>
      <ScrollContent>
        <AppText role="heading" variant="title" color="brand">
          {t('prayers.title')}
        </AppText>
        <DailyPrayersHero bookmarks={bookmarks} />
        <PrayerCards title={t('prayers.home.favourites')} prayerIds={favouriteIds} fill="accentSurface" />
        <PrayerCards
          title={t('prayers.home.recent')}
          prayerIds={bookmarks.map(({ readingId }) => readingId)}
          bookmarks={bookmarks}
          fill="surfaceRaised"
        />
        <Section title={t('prayers.home.occasions')}>
          <OccasionTiles />
        </Section>
        <TodayPrayers />
        <Deferred>
          <Section title={t('prayers.home.book')}>
            {SECTION_IDS.map(groupId => (
              <ListRow
                key={groupId}
                title={t(`prayers.groups.${groupId}`)}
                onPress={() => navigate('PrayerGroup', { groupId })}
              />
            ))}
          </Section>
        </Deferred>
      </ScrollContent>
    </TabScreen>
  );
}
