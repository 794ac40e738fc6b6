import { use, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { TapFilterContext } from '../tapFilter';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
  /** Replaces the pressed state that suits `fill`. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** Acts on both taps of a double tap, as a counter or an arrow must. */
  isRepeatable?: boolean;
  onPress(): void;
  children?: ReactNode;
};

const TONAL_FILLS: (ColorName | undefined)[] = [undefined, 'background', 'surface', 'surfaceRaised'];

/** The base of every control: a button role, a fill, pressed and disabled states, and the double tap filter. */
export function Touchable({
  fill,
  style,
  pressedStyle,
  isRepeatable = false,
  onPress,
  ...pressableProps
}: Props) {
  const { colors } = useTheme();
  const acceptTap = use(TapFilterContext);
  const defaultPressedStyle = TONAL_FILLS.includes(fill)
    ? { backgroundColor: colors.surfacePressed }
    : { opacity: 0.8 };

  function handlePress(event?: GestureResponderEvent): void {
    // A press that is not a touch, such as one from a keyboard, has no position.
    if (event?.nativeEvent.pageX === undefined) {
      onPress();
      return;
    }
    const { pageX, pageY } = event.nativeEvent;
    // `timeStamp` is the time of the touch, so a slow render between two taps does not lengthen their interval.
    if (acceptTap({ timeMs: event.timeStamp, pageX, pageY, isRepeatable })) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        fill && { backgroundColor: colors[fill] },
        style,
        pressed && (pressedStyle ?? defaultPressedStyle),
        pressableProps.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
