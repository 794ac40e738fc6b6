import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import { IconButton } from '../../components/atoms/IconButton';
import { MAX_READER_TEXT_SCALE, MIN_READER_TEXT_SCALE } from '../../features/settings/settingsSchema';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';

const TEXT_SCALES = [MIN_READER_TEXT_SCALE, 1, 1.2, 1.4, 1.6, MAX_READER_TEXT_SCALE];

export function TextSizeButtons() {
  const t = useTranslator();
  const textScale = useSetting('readerTextScale');
  const updateSettings = useUpdateSettings();
  const smallerScales = TEXT_SCALES.filter(scale => scale < textScale);
  const largerScales = TEXT_SCALES.filter(scale => scale > textScale);
  return (
    <>
      <IconButton
        isRepeatable
        icon={AArrowDown}
        label={t('prayers.reader.smallerText')}
        isDisabled={smallerScales.length === 0}
        onPress={() => void updateSettings({ readerTextScale: Math.max(...smallerScales) })}
      />
      <IconButton
        isRepeatable
        icon={AArrowUp}
        label={t('prayers.reader.largerText')}
        isDisabled={largerScales.length === 0}
        onPress={() => void updateSettings({ readerTextScale: Math.min(...largerScales) })}
      />
    </>
  );
}
