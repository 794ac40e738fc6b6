import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from './Touchable';

type Props = ViewProps & { fill?: ColorName; isRepeatable?: boolean; onPress?(): void };

export function Card({ fill = 'surface', isRepeatable, onPress, style, children, ...viewProps }: Props) {
  const { colors } = useTheme();
  return onPress ? (
    <Touchable
      {...viewProps}
      fill={fill}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  ) : (
    <View {...viewProps} style={[styles.card, { backgroundColor: colors[fill] }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md, gap: spacing.xs, borderRadius: radius.md } });
