import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export function Spinner({ label }: { label: string }) {
  const { colors } = useTheme();
  return <ActivityIndicator accessible accessibilityLabel={label} size="large" color={colors.brand} />;
}
