import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

/** Lucide's chevron-right, drawn with two borders. Every list row has one, and an SVG mounts far more slowly. */
export function Chevron({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View style={[styles.chevron, { borderColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  chevron: {
    width: 9,
    height: 9,
    marginLeft: 5,
    marginRight: 8,
    borderTopWidth: 2,
    borderRightWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
});
