import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { describePrayer, getPrayer } from '../../features/prayers/prayerCatalog';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme/metrics';
import { StackScreen } from '../shared/StackScreen';
import { PrayerBody } from './PrayerBody';
import { ReaderText } from './ReaderText';
import { TapCounter } from './TapCounter';
import { TextSizeButtons } from './TextSizeButtons';

export function PrayerReaderScreen({ route }: ScreenProps<'PrayerReader'>) {
  return <PrayerReader prayerId={route.params.prayerId} />;
}

export function PrayerReader({ prayerId }: { prayerId: string }) {
  const t = useTranslator();
  useFocusEffect(useRuntime().services.display.keepAwake);
  const prayer = getPrayer(prayerId);
  const { repetitionCount } = prayer;
  const { title, meaning } = describePrayer(prayer, t);
  return (
    <StackScreen
      title={t('prayers.reader.title')}
      actions={<TextSizeButtons />}
      footer={repetitionCount && <TapCounter targetCount={repetitionCount} />}
    >
      <ScrollContent>
        {/* A repeated text has a smaller title, to leave more room above the counter. */}
        <AppText role="heading" variant={repetitionCount ? 'heading' : 'title'} color="brand" isCentered>
          {title}
        </AppText>
        <PrayerBody prayer={prayer} />
        <Card style={styles.meaning}>
          <ReaderText role="heading" variant="heading" color="brand">
            {t('prayers.reader.meaning')}
          </ReaderText>
          <ReaderText variant="body">{meaning}</ReaderText>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ meaning: { marginTop: spacing.xs, padding: spacing.lg } });
