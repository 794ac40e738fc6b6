import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Icon } from '../atoms/Icon';
import type { Option } from './ChipGroup';
import { ListRow } from './ListRow';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
};

/** A single choice among rows. `label` is for screen readers. */
export function OptionList<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            isHighlighted={isSelected}
            trailing={isSelected && <Icon icon={Check} color="onBrandFill" />}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
