import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ReaderText } from './ReaderText';

/** The sacred words. The gap between `lines` distinguishes a pause from a line that only wraps. */
export function Verse({ lines }: { lines: string[] }) {
  return (
    <View style={styles.verse}>
      {lines.map((line, index) => (
        <ReaderText key={index} isCentered>
          {line}
        </ReaderText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ verse: { gap: spacing.sm, paddingVertical: spacing.sm } });
