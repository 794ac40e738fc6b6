import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import type { CountedPassage } from '../../features/prayers/passages';
import { describePrayer } from '../../features/prayers/prayerCatalog';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { ReaderText } from './ReaderText';
import { Verse } from './Verse';

/** A prayer that is named with its count, as prayer books print it. A press shows its words. */
export function CountedPrayer({ text, repetitionCount, lines }: CountedPassage) {
  const t = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Card aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <ReaderText variant="heading" color="brand" style={styles.title}>
          {t('prayers.reader.countedTitle', { title: describePrayer(text, t).title, repetitionCount })}
        </ReaderText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Card>
      {isExpanded && (
        <View style={styles.body}>
          <Verse lines={lines} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  body: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
