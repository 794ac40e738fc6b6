import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { resolvePrayerId } from '../../features/prayers/ownPrayers';
import { describePrayer, type Prayer } from '../../features/prayers/prayerCatalog';
import { buildReading } from '../../features/prayers/reading';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useOwnPrayers } from '../../hooks/usePrayerLists';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { PrayerPeriod } from '../../types/prayer';
import { StackScreen } from '../shared/StackScreen';
import { FavouriteButton } from './FavouriteButton';
import { Reader } from './Reader';
import { ReaderText } from './ReaderText';
import { ReadingRowView } from './ReadingRowView';
import { TapCounter } from './TapCounter';
import { useCurrentPeriod, useHasExpired, useRecitationPeriod } from './usePrayerPeriod';

function MeaningCard({ meaning }: { meaning: string }) {
  const t = useTranslator();
  return (
    <Card style={styles.meaning}>
      <ReaderText role="heading" variant="heading" color="brand">
        {t('prayers.reader.meaning')}
      </ReaderText>
      <ReaderText variant="body">{meaning}</ReaderText>
    </Card>
  );
}

/** An omitted prayer has no text, so it needs none of the reader's controls. */
function OmittedPrayer({ prayer, period }: { prayer: Prayer; period: PrayerPeriod }) {
  const t = useTranslator();
  const rows = buildReading([prayer], { day: period.parsiDate, gahId: period.gahId, livingNames: [], t });
  return (
    <StackScreen title={t('prayers.reader.title')}>
      <ScrollContent contentContainerStyle={styles.omitted}>
        {rows.map(row => (
          <ReadingRowView key={row.key} row={row} />
        ))}
      </ScrollContent>
    </StackScreen>
  );
}

export function PrayerReaderScreen({ route, navigation }: ScreenProps<'PrayerReader'>) {
  const t = useTranslator();
  const { prayerId, bookmark } = route.params;
  const recitationPeriod = useRecitationPeriod(bookmark);
  const currentPeriod = useCurrentPeriod();
  const period = useHasExpired(recitationPeriod) ? currentPeriod : recitationPeriod;
  const prayer = resolvePrayerId(prayerId, useOwnPrayers());
  // The editor closes this screen after it deletes an own prayer.
  if (!prayer) {
    return null;
  }
  if (prayer.kind === 'omitted') {
    return <OmittedPrayer prayer={prayer} period={period} />;
  }
  const { meaning } = describePrayer(prayer, t);
  const editButton = (
    <Button
      variant="text"
      icon={Pencil}
      label={t('prayers.own.edit')}
      onPress={() => navigation.navigate('PrayerEditor', { ownPrayerId: prayer.id })}
    />
  );
  return (
    <Reader
      key={prayer.id}
      title={t('prayers.reader.title')}
      readingId={prayer.id}
      prayers={[prayer]}
      period={period}
      bookmark={bookmark}
      action={<FavouriteButton prayerId={prayer.id} />}
      listHeader={prayer.kind === 'own' ? editButton : undefined}
      listFooter={meaning ? <MeaningCard meaning={meaning} /> : undefined}
      footer={prayer.kind === 'repeated' && <TapCounter targetCount={prayer.repetitionCount} />}
    />
  );
}

const styles = StyleSheet.create({
  meaning: { paddingVertical: spacing.lg },
  omitted: { padding: spacing.xs },
});
