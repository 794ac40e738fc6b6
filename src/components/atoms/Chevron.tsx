import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

type ChevronDirection = 'left' | 'right' | 'down';

/** Lucide's chevron, drawn with two borders. Every list row has one, and an SVG mounts far more slowly. */
export function Chevron({ color, direction = 'right' }: { color: ColorName; direction?: ChevronDirection }) {
  const { colors } = useTheme();
  return <View style={[styles.chevron, styles[direction], { borderColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  chevron: { width: 9, height: 9, borderTopWidth: 2, borderRightWidth: 2 },
  left: { marginLeft: 8, marginRight: 5, transform: [{ rotate: '225deg' }] },
  right: { marginLeft: 5, marginRight: 8, transform: [{ rotate: '45deg' }] },
  down: { marginHorizontal: 6, transform: [{ rotate: '135deg' }] },
});
