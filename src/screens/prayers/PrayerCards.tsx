import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Section } from '../../components/molecules/Section';
import { isUnfinished } from '../../features/prayers/bookmarks';
import { resolvePrayerId } from '../../features/prayers/ownPrayers';
import { describePrayer, type Prayer } from '../../features/prayers/prayerCatalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOwnPrayers } from '../../hooks/usePrayerLists';
import { useTranslator } from '../../i18n/useTranslator';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { Bookmark } from '../../types/prayer';
import { convertToPercent, ProgressTrack } from './ProgressTrack';

/** At the default text size. Part of the next card shows at every common screen width. */
const CARD_WIDTH = 156;

function PrayerCard({
  prayer,
  bookmark,
  fill,
}: {
  prayer: Prayer;
  bookmark: Bookmark | undefined;
  fill: ColorName;
}) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const { title, subtitle } = describePrayer(prayer, t);
  const width = Math.min(CARD_WIDTH * Math.max(1, fontScale), screenWidth - spacing.xxl);
  return (
    <Card
      fill={fill}
      onPress={() => navigate('PrayerReader', { prayerId: prayer.id, bookmark })}
      style={[styles.card, { width }]}
    >
      <AppText variant="bodyStrong" color="brand">
        {title}
      </AppText>
      <View style={styles.details}>
        <AppText variant="secondary" color="textSecondary">
          {bookmark
            ? t('prayers.home.percentRead', { percent: convertToPercent(bookmark.progress) })
            : subtitle}
        </AppText>
        {bookmark && <ProgressTrack progress={bookmark.progress} />}
      </View>
    </Card>
  );
}

type Props = {
  title: string;
  prayerIds: string[];
  /** The card of a prayer with an unfinished bookmark shows its progress and resumes it. */
  bookmarks?: Bookmark[];
  fill: ColorName;
};

/** A horizontal list of cards. An id that is not that of a prayer is skipped. */
export function PrayerCards({ title, prayerIds, bookmarks, fill }: Props) {
  const ownPrayers = useOwnPrayers();
  const prayers = prayerIds.flatMap(id => resolvePrayerId(id, ownPrayers) ?? []);
  const unfinishedBookmarks = bookmarks?.filter(isUnfinished);
  if (prayers.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <FlatList
        horizontal
        data={prayers}
        renderItem={({ item }) => (
          <PrayerCard
            prayer={item}
            bookmark={unfinishedBookmarks?.find(({ readingId }) => readingId === item.id)}
            fill={fill}
          />
        )}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
  content: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  card: { justifyContent: 'space-between', marginRight: spacing.xs },
  details: { gap: spacing.xs },
});
