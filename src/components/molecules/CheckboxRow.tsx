import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ComponentProps } from 'react';
import { Icon } from '../atoms/Icon';
import { ListRow } from './ListRow';

type Props = Omit<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> & {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
};

/** One item of a checklist. The whole row is the checkbox. */
export function CheckboxRow({ isChecked, onChange, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          icon={isChecked ? SquareCheck : Square}
          color={isChecked ? 'brand' : 'textSecondary'}
          size={28}
        />
      }
    />
  );
}
