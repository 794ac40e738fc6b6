import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
};

export function IconButton({ icon, label, onPress, isPrimary, isDisabled, isRepeatable }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      fill={isPrimary ? 'brandFill' : 'surface'}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} color={isPrimary ? 'onBrandFill' : 'brand'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
