import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { PickerField } from '../../components/molecules/PickerField';
import { Sheet } from '../../components/organisms/Sheet';
import { formatTimeZone } from '../../features/agenda/occurrenceText';
import { useTranslator } from '../../i18n/useTranslator';
import { CitySearch } from './CitySearch';

type Props = {
  /** Null means the phone's zone. */
  value: string | null;
  hint: string;
  error?: string;
  onChange(timeZone: string | null): void;
};

export function TimeZoneField({ value, hint, error, onChange }: Props) {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string | null): void {
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <>
      <PickerField
        label={t('editor.timeZone.label')}
        hint={hint}
        error={error}
        icon={Globe}
        valueText={value === null ? t('editor.timeZone.device') : formatTimeZone(value, t)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('editor.timeZone.sheetTitle')} isFullHeight onClose={() => setIsOpen(false)}>
          {value !== null && (
            <Button
              label={t('editor.timeZone.useDevice')}
              variant="secondary"
              onPress={() => selectTimeZone(null)}
            />
          )}
          <CitySearch onSelect={city => selectTimeZone(city.timeZone)} />
        </Sheet>
      )}
    </>
  );
}
