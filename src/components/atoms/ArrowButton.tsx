import { StyleSheet } from 'react-native';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { Touchable } from './Touchable';

type Props = {
  direction: 'left' | 'right';
  label: string;
  /** A short word under the arrow that says where it leads. */
  caption?: string;
  isDisabled: boolean;
  onPress(): void;
};

/** Steps to the previous or the next page. */
export function ArrowButton({ direction, label, caption, isDisabled, onPress }: Props) {
  return (
    <Touchable
      isRepeatable
      aria-label={label}
      disabled={isDisabled}
      fill="surface"
      onPress={onPress}
      style={[styles.button, caption !== undefined && styles.captioned]}
    >
      <Chevron color="brand" direction={direction} />
      {caption !== undefined && (
        <AppText variant="label" color="brand" maxFontSizeMultiplier={1.3}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  captioned: { minWidth: 52, minHeight: 52, gap: spacing.xxs, paddingTop: spacing.xxs },
});
