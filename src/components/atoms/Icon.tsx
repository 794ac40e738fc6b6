import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

type Props = { icon: LucideIcon; color?: ColorName; size?: number };

export function Icon({ icon: Glyph, color = 'brand', size = 22 }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}
