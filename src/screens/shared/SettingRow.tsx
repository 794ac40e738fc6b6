import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { Option } from '../../components/molecules/ChipGroup';
import { ListRow } from '../../components/molecules/ListRow';
import { OptionSheet } from '../../components/organisms/OptionSheet';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { Settings } from '../../types/settings';

type Props<Key extends keyof Settings> = {
  settingKey: Key;
  title: string;
  icon: LucideIcon;
  options: Option<Settings[Key]>[];
};

/** Shows one setting, and changes it through a sheet of options. */
export function SettingRow<Key extends keyof Settings>({ settingKey, title, icon, options }: Props<Key>) {
  const value = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={nextValue => void updateSettings({ [settingKey]: nextValue })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
