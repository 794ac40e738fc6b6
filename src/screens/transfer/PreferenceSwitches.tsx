import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { listDifferingPreferences, type PreferenceKey } from '../../features/transfer/backup/mergeSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { Settings } from '../../types/settings';
import { PREFERENCE_FORMATTERS } from './restoreText';

type Props = {
  currentSettings: Settings;
  backupSettings: Settings;
  selectedKeys: PreferenceKey[];
  onChange(selectedKeys: PreferenceKey[]): void;
};

/** One switch for each setting in which the backup differs from the phone. */
export function PreferenceSwitches({ currentSettings, backupSettings, selectedKeys, onChange }: Props) {
  const t = useTranslator();
  const differingKeys = listDifferingPreferences(currentSettings, backupSettings);
  if (differingKeys.length === 0) {
    return null;
  }
  return (
    <Section title={t('transfer.restore.settings')}>
      {differingKeys.map(key => {
        const formatValue = PREFERENCE_FORMATTERS[key];
        return (
          <SwitchRow
            key={key}
            title={t('common.labelAndValue', {
              label: t(`settings.names.${key}`),
              value: formatValue(backupSettings, t),
            })}
            subtitle={t('transfer.restore.currentValue', { value: formatValue(currentSettings, t) })}
            value={selectedKeys.includes(key)}
            onChange={isOn =>
              onChange(
                isOn ? [...selectedKeys, key] : selectedKeys.filter(selectedKey => selectedKey !== key),
              )
            }
          />
        );
      })}
    </Section>
  );
}
