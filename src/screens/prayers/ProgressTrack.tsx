import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

type Props = AccessibilityProps & { progress: number; color?: ColorName };

/** The alpha channel, in hexadecimal, of the unfilled part. */
const TRACK_ALPHA = '2E';

/** Rounds down, so that only a finished reading shows 100. */
export function convertToPercent(progress: number): number {
  return Math.floor(progress * 100);
}

/** A thin bar that is filled to `progress`, from 0 to 1. */
export function ProgressTrack({ progress, color = 'brand', ...accessibilityProps }: Props) {
  const { colors } = useTheme();
  return (
    <View {...accessibilityProps} style={[styles.track, { backgroundColor: colors[color] + TRACK_ALPHA }]}>
      <View style={[styles.track, { width: `${progress * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 5, overflow: 'hidden', borderRadius: radius.pill } });
