import { StyleSheet } from 'react-native';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** With a value the chip is a radio option, and without one a button. */
  isSelected?: boolean;
  onPress(): void;
};

export function Chip({ label, isSelected, onPress }: Props) {
  const isButton = isSelected === undefined;
  const unselectedColor = isButton ? 'brand' : 'textSecondary';
  return (
    <Touchable
      role={isButton ? 'button' : 'radio'}
      aria-checked={isSelected}
      fill={isSelected ? 'brandFill' : 'surface'}
      onPress={onPress}
      style={styles.chip}
    >
      <AppText variant="secondaryStrong" color={isSelected ? 'onBrandFill' : unselectedColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: 64,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
});
