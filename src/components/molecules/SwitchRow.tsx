import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch, so the indicator is drawn and is not a second, nested control. */
export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  const { colors } = useTheme();
  const trackStyle = value
    ? ({ alignItems: 'flex-end', backgroundColor: colors.brand, borderColor: colors.brand } as const)
    : { borderColor: colors.textSecondary };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View
            style={[styles.thumb, { backgroundColor: value ? colors.background : colors.textSecondary }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
