import ListChecks from 'lucide-react-native/icons/list-checks';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import { Notice } from '../../components/molecules/Notice';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatGahTitle, formatParsiDay, getGahName } from '../../features/calendar/parsiNames';
import { getDailyReadingId } from '../../features/prayers/bookmarks';
import { listDailyPrayers } from '../../features/prayers/dailyPrayers';
import { useAppNavigation, type ScreenProps } from '../../hooks/useAppNavigation';
import { useDailyPrayerChoices, useOwnPrayers } from '../../hooks/usePrayerLists';
import { useTranslator } from '../../i18n/useTranslator';
import { LARGE_FONT_SCALE, spacing } from '../../theme/metrics';
import type { Bookmark, PrayerPeriod } from '../../types/prayer';
import { GAH_IDS, type GahId } from '../../types/times';
import { StackScreen } from '../shared/StackScreen';
import { Reader } from './Reader';
import { useSuggestions } from './SuggestedPrayers';
import { useHasExpired, useRecitationPeriod } from './usePrayerPeriod';

type GahPeriod = PrayerPeriod & { gahId: GahId };

/** A polar day has no Gah times, so the user chooses the Gah. */
function GahChoice({ onSelect }: { onSelect(gahId: GahId): void }) {
  const t = useTranslator();
  return (
    <StackScreen title={t('prayers.daily.start')}>
      <ScrollContent>
        <Prompt
          icon={SunMoon}
          title={t('prayers.daily.polarDay.title')}
          message={t('prayers.daily.polarDay.message')}
        >
          {GAH_IDS.map(gahId => (
            <Button
              key={gahId}
              variant="secondary"
              label={formatGahTitle(gahId, t)}
              onPress={() => onSelect(gahId)}
            />
          ))}
        </Prompt>
      </ScrollContent>
    </StackScreen>
  );
}

function PeriodHeader({ period }: { period: GahPeriod }) {
  const t = useTranslator();
  return (
    <Card fill="accentSurface" style={styles.periodCard}>
      <AppText role="heading" variant="bodyStrong" color="brand" isCentered>
        {t('prayers.daily.gahTitle', { gah: getGahName(period.gahId, t) })}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {formatParsiDay(period.parsiDate, t)}
      </AppText>
    </Card>
  );
}

function ExpiredFooter() {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <>
      <AppText variant="secondaryStrong" color="brand" maxFontSizeMultiplier={LARGE_FONT_SCALE} isCentered>
        {t('prayers.daily.expired')}
      </AppText>
      <Button
        variant="secondary"
        label={t('prayers.daily.startCurrent')}
        onPress={() => navigation.replace('PrayNow')}
      />
    </>
  );
}

function DailyReader({ period, bookmark }: { period: GahPeriod; bookmark: Bookmark | undefined }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const choices = useDailyPrayerChoices();
  const ownPrayers = useOwnPrayers();
  const suggestions = useSuggestions();
  const hasExpired = useHasExpired(period);
  const prayers = listDailyPrayers(period.gahId, choices, ownPrayers);
  const chooseAction = {
    label: t('prayers.daily.choose'),
    onPress: () => navigation.navigate('DailyPrayerChoices', { gahId: period.gahId }),
  };
  return (
    <Reader
      title={t('prayers.daily.start')}
      readingId={getDailyReadingId(period)}
      prayers={prayers}
      suggestions={suggestions}
      period={period}
      bookmark={bookmark}
      action={<IconButton icon={ListChecks} {...chooseAction} />}
      listHeader={<PeriodHeader period={period} />}
      listFooter={
        prayers.length > 0 ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <Notice message={t('prayers.daily.empty')} action={chooseAction} />
        )
      }
      footer={hasExpired && <ExpiredFooter />}
    />
  );
}

export function PrayNowScreen({ route }: ScreenProps<'PrayNow'>) {
  const bookmark = route.params?.bookmark;
  const period = useRecitationPeriod(bookmark);
  const [gahId, setGahId] = useState(period.gahId);
  return gahId ? (
    <DailyReader period={{ ...period, gahId }} bookmark={bookmark} />
  ) : (
    <GahChoice onSelect={setGahId} />
  );
}

const styles = StyleSheet.create({
  periodCard: { gap: 0, marginHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
