import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const TONAL_FILLS: (ColorName | undefined)[] = [undefined, 'background', 'surface', 'surfaceRaised'];

/** The base of every control: a button role, a fill, and pressed and disabled states. */
export function Touchable({ fill, style, ...pressableProps }: Props) {
  const { colors } = useTheme();
  const pressedStyle = TONAL_FILLS.includes(fill)
    ? { backgroundColor: colors.surfacePressed }
    : { opacity: 0.8 };
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        fill && { backgroundColor: colors[fill] },
        style,
        pressed && pressedStyle,
        pressableProps.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
