import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import { Touchable } from '../../components/atoms/Touchable';
import { ListRow } from '../../components/molecules/ListRow';
import { HeroCard } from '../../components/organisms/HeroCard';
import { formatGahTitle, getGahName } from '../../features/calendar/parsiNames';
import { findBookmark, findEarlierDailyBookmark, getDailyReadingId } from '../../features/prayers/bookmarks';
import { listDailyPrayers } from '../../features/prayers/dailyPrayers';
import { joinDetails } from '../../features/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCityTimeFormatter, useClockValue } from '../../hooks/useClock';
import { useDailyPrayerChoices, useOwnPrayers } from '../../hooks/usePrayerLists';
import type { MessageKey } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import type { Bookmark } from '../../types/prayer';
import type { GahId } from '../../types/times';
import { convertToPercent, ProgressTrack } from './ProgressTrack';
import { useCurrentPeriod } from './usePrayerPeriod';

function getStartKey(progress: number): MessageKey {
  if (progress === 0) {
    return 'prayers.daily.start';
  }
  return progress < 1 ? 'prayers.daily.continue' : 'prayers.daily.repeat';
}

function GahSummary({ gahId, endMs }: { gahId: GahId; endMs: number }) {
  const t = useTranslator();
  const formatTime = useCityTimeFormatter();
  const choices = useDailyPrayerChoices();
  const ownPrayers = useOwnPrayers();
  const count = listDailyPrayers(gahId, choices, ownPrayers).length;
  return (
    <View>
      <AppText variant="secondaryStrong" color="accentFill">
        {t('prayers.daily.title')}
      </AppText>
      <AppText role="heading" variant="title" color="onBrandFill" maxFontSizeMultiplier={1}>
        {formatGahTitle(gahId, t)}
      </AppText>
      <AppText color="onBrandFill">
        {joinDetails(
          t('prayers.daily.prayerCount', { count }),
          t('prayers.daily.gahEnd', { time: formatTime(endMs) }),
        )}
      </AppText>
    </View>
  );
}

function HeroProgress({ progress }: { progress: number }) {
  const t = useTranslator();
  return (
    <View style={styles.progress}>
      <ProgressTrack progress={progress} color="accentFill" />
      <AppText variant="secondary" color="onBrandFill">
        {progress < 1
          ? t('prayers.home.percentRead', { percent: convertToPercent(progress) })
          : t('prayers.daily.finished')}
      </AppText>
    </View>
  );
}

/** Starts or resumes the daily prayers of the running Gah, and offers to finish those of the previous one. */
export function DailyPrayersHero({ bookmarks }: { bookmarks: Bookmark[] }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const period = useCurrentPeriod();
  const earlierBookmark = useClockValue(nowMs => findEarlierDailyBookmark(bookmarks, period, nowMs));
  const { gahId } = period;
  const progress = findBookmark(bookmarks, getDailyReadingId(period), period)?.progress ?? 0;
  return (
    <>
      <HeroCard gahId={gahId ?? undefined}>
        {gahId ? (
          <GahSummary gahId={gahId} endMs={period.endMs} />
        ) : (
          <AppText role="heading" variant="title" color="onBrandFill">
            {t('prayers.daily.title')}
          </AppText>
        )}
        {progress > 0 && <HeroProgress progress={progress} />}
        <Row canWrap>
          <Touchable fill="accentFill" onPress={() => navigate('PrayNow')} style={styles.button}>
            <AppText variant="bodyStrong" color="onAccentFill" isCentered style={styles.label}>
              {t(getStartKey(progress))}
            </AppText>
            <Icon icon={ArrowRight} color="onAccentFill" />
          </Touchable>
          {gahId && (
            <Touchable
              onPress={() => navigate('DailyPrayerChoices', { gahId })}
              style={styles.button}
              pressedStyle={styles.pressed}
            >
              <AppText variant="bodyStrong" color="onBrandFill" isCentered style={styles.label}>
                {t('prayers.daily.choose')}
              </AppText>
            </Touchable>
          )}
        </Row>
      </HeroCard>
      {earlierBookmark?.period.gahId && (
        <ListRow
          icon={BookmarkIcon}
          title={t('prayers.daily.finishEarlier', { gah: getGahName(earlierBookmark.period.gahId, t) })}
          subtitle={t('prayers.home.percentRead', { percent: convertToPercent(earlierBookmark.progress) })}
          onPress={() => navigate('PrayNow', { bookmark: earlierBookmark })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
