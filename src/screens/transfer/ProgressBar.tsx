import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/atoms/AppText';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { PercentStore } from './useJobControl';

export function ProgressBar({ percentStore }: { percentStore: PercentStore }) {
  const t = useTranslator();
  const { colors } = useTheme();
  const percent = useStore(percentStore);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('transfer.progress.label')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[styles.track, { backgroundColor: colors.surfacePressed }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.brand }]} />
      </View>
      <AppText variant="secondaryStrong" color="textSecondary" isCentered>
        {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  track: { height: 10, borderRadius: radius.pill, overflow: 'hidden' },
});
