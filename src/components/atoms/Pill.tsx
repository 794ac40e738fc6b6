import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

type Props = { label: string; tone?: 'accent' | 'neutral' };

/** A short status that cannot be pressed. */
export function Pill({ label, tone = 'accent' }: Props) {
  const { colors } = useTheme();
  const isAccent = tone === 'accent';
  return (
    <View style={[styles.pill, { backgroundColor: isAccent ? colors.accentFill : colors.surfacePressed }]}>
      <AppText variant="secondaryStrong" color={isAccent ? 'onAccentFill' : 'text'}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.md,
  },
});
