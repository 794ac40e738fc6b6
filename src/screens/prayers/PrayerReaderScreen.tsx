import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Prompt } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { findPrayer, formatPrayerTitle, type Prayer } from '../../features/prayers/prayerCatalog';
import { useAppNavigation, type ScreenProps } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { spacing } from '../../theme/metrics';
import { StackScreen } from '../shared/StackScreen';
import { PrayerBody } from './PrayerBody';
import { ReaderText } from './ReaderText';
import { TapCounter } from './TapCounter';
import { TextSizeButtons } from './TextSizeButtons';

function PrayerReader({ prayer }: { prayer: Prayer }) {
  const nameScript = useSetting('nameScript');
  const { repetitionCount } = prayer;
  return (
    <StackScreen
      title="Prayer"
      actions={<TextSizeButtons />}
      footer={repetitionCount && <TapCounter targetCount={repetitionCount} />}
    >
      <ScrollContent>
        {/* A repeated text has a smaller title, to leave room for all of its lines above the counter. */}
        <AppText role="heading" variant={repetitionCount ? 'heading' : 'title'} color="brand" isCentered>
          {formatPrayerTitle(prayer, nameScript)}
        </AppText>
        <PrayerBody prayer={prayer} />
        <Card style={styles.meaning}>
          <ReaderText role="heading" variant="heading" color="brand">
            Meaning
          </ReaderText>
          <ReaderText variant="body">{prayer.meaning}</ReaderText>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}

function MissingPrayer() {
  const navigation = useAppNavigation();
  return (
    <StackScreen title="Prayer">
      <ScrollContent>
        <Prompt
          icon={BookOpen}
          title="This prayer is not in Divo"
          message="Please look for it in your Khordeh Avesta."
        >
          <Button label="See all prayers" onPress={() => navigation.popTo('Tabs', { screen: 'Prayers' })} />
        </Prompt>
      </ScrollContent>
    </StackScreen>
  );
}

export function PrayerReaderScreen({ route }: ScreenProps<'PrayerReader'>) {
  const prayer = findPrayer(route.params.prayerId);
  return prayer ? <PrayerReader key={prayer.id} prayer={prayer} /> : <MissingPrayer />;
}

const styles = StyleSheet.create({ meaning: { marginTop: spacing.xs, padding: spacing.lg } });
