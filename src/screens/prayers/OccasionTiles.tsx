import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Compass from 'lucide-react-native/icons/compass';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Shield from 'lucide-react-native/icons/shield';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { IconBadge } from '../../components/atoms/Badge';
import { Card } from '../../components/atoms/Card';
import { TileGrid } from '../../components/molecules/Tile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { OCCASION_IDS, type OccasionId } from '../../types/prayer';

const GROUP_IDS = [...OCCASION_IDS, 'own'] as const;

const GROUP_ICONS: Record<OccasionId | 'own', LucideIcon> = {
  waking: Sunrise,
  bath: Droplets,
  meals: Utensils,
  travel: Compass,
  work: Briefcase,
  illness: HeartPulse,
  protection: Shield,
  marriage: HeartHandshake,
  lamp: Flame,
  sleep: Bed,
  departed: Flower,
  own: NotebookPen,
};

/** Fits "Protection" at the default text size. */
const MIN_TILE_WIDTH = 88;

/** One tile for each occasion and one for the user's own prayers, in three columns unless the text is large. */
export function OccasionTiles() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <TileGrid>
      {GROUP_IDS.map(groupId => {
        const isOwn = groupId === 'own';
        return (
          <Card
            key={groupId}
            fill={isOwn ? 'accentCard' : 'surfaceRaised'}
            onPress={() => navigate('PrayerGroup', { groupId })}
            style={[styles.tile, { minWidth }]}
          >
            <IconBadge icon={GROUP_ICONS[groupId]} color={isOwn ? 'onAccentCard' : 'brand'} />
            <AppText variant="secondaryStrong" color={isOwn ? 'onAccentCard' : 'text'} isCentered>
              {t(`prayers.groups.${groupId}`)}
            </AppText>
          </Card>
        );
      })}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
});
