import { CheckboxRow } from '../../components/molecules/CheckboxRow';
import { describeItem } from '../../features/localLists/itemText';
import type { MissingItem } from '../../features/localLists/localLists';
import { useTranslator } from '../../i18n/useTranslator';
import type { OwnPrayer } from '../../types/prayer';

type Props = MissingItem & {
  /** Those of the backup, to which a favourite or a daily choice can refer. */
  ownPrayers: OwnPrayer[];
  isChecked: boolean;
  onChange(isChecked: boolean): void;
};

/** An item of a local list that a restore adds, unless the user unticks it. */
export function MissingItemRow({ listName, missingItem, ownPrayers, ...checkboxProps }: Props) {
  const t = useTranslator();
  return (
    <CheckboxRow
      {...checkboxProps}
      title={describeItem(listName, missingItem, { ownPrayers, t }).title}
      subtitle={t(`transfer.restore.lists.${listName}`)}
    />
  );
}
