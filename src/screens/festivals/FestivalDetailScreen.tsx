import SearchX from 'lucide-react-native/icons/search-x';
import Sun from 'lucide-react-native/icons/sun';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { FESTIVALS } from '../../data/festivals';
import { getItemAt } from '../../features/collections';
import { getFestivalMood } from '../../features/festivals/festivalMood';
import { listNextFestivalRanges } from '../../features/festivals/festivalOccurrences';
import {
  findCelebratedRojIndex,
  findFestivalRule,
  isTempleSalgreh,
} from '../../features/festivals/festivalRules';
import { describeFestival, formatDateRule } from '../../features/festivals/festivalText';
import { getFestivalCardOccurrence } from '../../features/wishes/cardOccurrence';
import { buildFestivalCard } from '../../features/wishes/greetingCards';
import { listFestivalPrayers } from '../../features/prayers/prayerGroups';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useFestivalSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { FestivalRule } from '../../types/festival';
import { FestivalReminderToggle } from './FestivalReminderToggle';
import { NamedDayDetail } from './NamedDayDetail';
import { NamedDayRow } from '../shared/NamedDayRow';
import { PrayersSection } from './PrayersSection';
import { StackScreen } from '../shared/StackScreen';
import { FollowTempleSwitch } from '../shared/FollowTempleSwitch';
import { DetailHero } from './DetailHero';
import { NEXT_DATE_COUNT, NextDatesSection } from './NextDatesSection';
import { useDayFestivals } from '../shared/useDayFestivals';
import { useUpcomingOptions } from '../shared/useUpcomingOptions';
import { WishesButton } from '../shared/WishesButton';

function ReminderControl({ rule }: { rule: FestivalRule }) {
  const t = useTranslator();
  if (!isTempleSalgreh(rule)) {
    return <FestivalReminderToggle festivalId={rule.id} title={t('festivals.reminder.title')} />;
  }
  return (
    <FollowTempleSwitch
      templeId={rule.id}
      title={t('temples.follow.title')}
      subtitle={t('temples.follow.subtitle')}
    />
  );
}

function FestivalDetail({ rule }: { rule: FestivalRule }) {
  const t = useTranslator();
  const upcomingOptions = useUpcomingOptions();
  const { name, summary, description } = describeFestival(rule, t);
  const nextRanges = listNextFestivalRanges(rule, NEXT_DATE_COUNT, upcomingOptions);
  const nextRange = getItemAt(nextRanges, 0);
  const cardDate = getFestivalCardOccurrence(rule, upcomingOptions).date;
  const mood = getFestivalMood(rule, useDayFestivals(cardDate).festivals);
  const rojIndex = findCelebratedRojIndex(rule);
  // An ordinary Roj celebration has no text of its own, and its reminder belongs beside that of the Salgreh.
  if (rojIndex !== undefined && !FESTIVALS.some(({ id }) => id === rule.id)) {
    return <NamedDayDetail day={{ kind: 'roj', rojIndex }} />;
  }
  return (
    <StackScreen
      title={isTempleSalgreh(rule) ? t('temples.detailTitle') : t(`festivals.categories.${rule.category}`)}
    >
      <ScrollContent>
        <DetailHero
          caption={formatDateRule(rule, upcomingOptions.reckoning, t)}
          name={name}
          summary={summary}
          nextRange={nextRange}
          mood={mood}
        />
        {mood === 'joyful' && (
          <WishesButton card={buildFestivalCard(rule, cardDate, upcomingOptions.reckoning, t)} />
        )}
        <AppText>{description}</AppText>
        <ReminderControl rule={rule} />
        {rojIndex !== undefined && (
          <NamedDayRow icon={Sun} day={{ kind: 'roj', rojIndex }} subtitle={t('festivals.rojLink')} />
        )}
        <PrayersSection prayers={listFestivalPrayers(rule.id)} />
        <NextDatesSection ranges={nextRanges} sourceReckoning={rule.reckoning} />
      </ScrollContent>
    </StackScreen>
  );
}

export function FestivalDetailScreen({ route, navigation }: ScreenProps<'FestivalDetail'>) {
  const t = useTranslator();
  const rule = findFestivalRule(route.params.festivalId, useFestivalSettings());
  if (rule) {
    // A link can replace `festivalId` on an open screen. The key resets the scroll position.
    return <FestivalDetail key={rule.id} rule={rule} />;
  }
  return (
    <StackScreen title={t('festivals.categories.festival')}>
      <ScrollContent>
        <Prompt icon={SearchX} title={t('festivals.missing.title')} message={t('festivals.missing.message')}>
          <Button label={t('festivals.missing.seeAll')} onPress={() => navigation.replace('Festivals')} />
        </Prompt>
      </ScrollContent>
    </StackScreen>
  );
}
