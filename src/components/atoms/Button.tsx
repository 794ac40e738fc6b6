import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'festive' | 'text' | 'destructive';

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
};

const VARIANT_COLORS: Record<Variant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'brandFill', content: 'onBrandFill' },
  secondary: { fill: 'surfacePressed', content: 'brand' },
  festive: { fill: 'accentFill', content: 'onAccentFill' },
  text: { content: 'brand' },
  destructive: { fill: 'surfacePressed', content: 'negative' },
};

export function Button({ label, onPress, variant = 'primary', icon, isBusy, isDisabled }: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      fill={fill}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} />
      )}
      <AppText variant="bodyStrong" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
