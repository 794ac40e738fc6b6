import { StyleSheet } from 'react-native';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = { label: string; isSelected: boolean; onPress(): void };

export function Chip({ label, isSelected, onPress }: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      fill={isSelected ? 'brandFill' : 'surface'}
      onPress={onPress}
      style={styles.chip}
    >
      <AppText variant="secondaryStrong" color={isSelected ? 'onBrandFill' : 'textSecondary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
});
