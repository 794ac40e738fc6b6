import BookMarked from 'lucide-react-native/icons/book-marked';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Notice } from '../../components/molecules/Notice';
import { Prompt } from '../../components/molecules/Prompt';
import type { ReadingRow } from '../../features/prayers/reading';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { Ornament } from './Ornament';
import { ReaderText } from './ReaderText';
import { SuggestionRow } from './SuggestedPrayers';
import { VerseLine } from './VerseLine';

function PrayerTitle({ row }: { row: Extract<ReadingRow, { kind: 'title' }> }) {
  return (
    <View style={[styles.row, row.caption !== undefined && styles.separated]}>
      {row.caption !== undefined && (
        <AppText variant="secondaryStrong" color="textSecondary" isCentered>
          {row.caption}
        </AppText>
      )}
      <AppText role="heading" variant={row.isCompact ? 'heading' : 'title'} color="brand" isCentered>
        {row.text}
      </AppText>
    </View>
  );
}

function FromBookCard({ prayerId }: { prayerId: string }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <Card style={styles.card}>
      <Prompt icon={BookMarked} title={t('prayers.fromBook.title')} message={t('prayers.fromBook.message')}>
        <Button
          variant="secondary"
          icon={PenLine}
          label={t('prayers.fromBook.addText')}
          onPress={() => navigate('PrayerEditor', { replacedPrayerId: prayerId })}
        />
      </Prompt>
    </Card>
  );
}

function NamesLink({ hasNames }: { hasNames: boolean }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={hasNames ? t('prayers.names.change') : t('prayers.names.add')}
        onPress={() => navigate('Naamgrahan', { group: 'living' })}
      />
    </View>
  );
}

export const ReadingRowView = memo(function ReadingRowView({ row }: { row: ReadingRow }) {
  switch (row.kind) {
    case 'line':
      return <VerseLine line={row} />;
    case 'title':
      return <PrayerTitle row={row} />;
    case 'heading':
      return (
        <ReaderText
          role="heading"
          variant="heading"
          color="brand"
          isCentered
          style={[styles.row, styles.separated]}
        >
          {row.text}
        </ReaderText>
      );
    case 'caption':
      return (
        <ReaderText variant="bodyStrong" color="brand" isCentered style={[styles.row, styles.caption]}>
          {row.text}
        </ReaderText>
      );
    case 'instruction':
      return (
        <ReaderText variant="body" color="accent" isCentered style={styles.row}>
          {row.text}
        </ReaderText>
      );
    case 'notice':
      return (
        <View style={styles.row}>
          <Notice message={row.text} />
        </View>
      );
    case 'fromBook':
      return <FromBookCard prayerId={row.prayerId} />;
    case 'namesLink':
      return <NamesLink hasNames={row.hasNames} />;
    case 'suggestion':
      return (
        <View style={styles.row}>
          <SuggestionRow suggestion={row.suggestion} />
        </View>
      );
    case 'end':
      return (
        <View style={styles.end}>
          <Ornament />
        </View>
      );
  }
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  separated: { paddingTop: spacing.lg },
  caption: { paddingTop: spacing.lg, paddingBottom: 0 },
  card: { marginVertical: spacing.xs, padding: 0 },
  end: { paddingVertical: spacing.lg },
});
