import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/metrics';

type Props = ViewProps & { canWrap?: boolean };

/** Lays its children out horizontally, centred on one axis. */
export function Row({ canWrap, style, ...viewProps }: Props) {
  return <View {...viewProps} style={[styles.row, canWrap && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrapping: { maxWidth: '100%', flexWrap: 'wrap' },
});
