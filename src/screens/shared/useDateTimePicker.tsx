import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Sheet } from '../../components/organisms/Sheet';
import { SUPPORTED_RANGE } from '../../features/calendar/isoDate';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { PickerRequest } from '../../services/dateTimePicker';
import type { DateRange } from '../../types/calendar';

type Options = Omit<PickerRequest, 'range'> & {
  title: string;
  range?: DateRange;
  onPick(value: string): void;
};

/** Returns a function that opens the platform's picker, and a sheet that the caller must render. */
export function useDateTimePicker({
  title,
  mode,
  value,
  range = SUPPORTED_RANGE,
  startsOnYear,
  onPick,
}: Options): {
  openPicker(): void;
  pickerSheet: ReactNode;
} {
  const t = useTranslator();
  const picker = useRuntime().services.dateTimePicker;
  const [draftValue, setDraftValue] = useState<string | null>(null);

  async function openPicker(): Promise<void> {
    Keyboard.dismiss();
    if (picker.kind === 'inline') {
      setDraftValue(value);
      return;
    }
    const pickedValue = await picker.open({ mode, value, range, startsOnYear });
    if (pickedValue !== null) {
      onPick(pickedValue);
    }
  }

  const pickerSheet = picker.kind === 'inline' && draftValue !== null && (
    <Sheet title={title} onClose={() => setDraftValue(null)}>
      <View style={styles.picker}>
        <picker.Picker mode={mode} value={draftValue} range={range} onChange={setDraftValue} />
      </View>
      <Button
        label={t('common.done')}
        onPress={() => {
          setDraftValue(null);
          onPick(draftValue);
        }}
      />
    </Sheet>
  );
  return { openPicker, pickerSheet };
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
