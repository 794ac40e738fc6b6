import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { CheckboxRow } from '../../components/molecules/CheckboxRow';
import { useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { describeImportedEvent } from './importText';
import { PreviewMessages } from './PreviewList';

type Props = {
  event: EventContent;
  messages: string[];
  isSelected: boolean;
  onSelect(isSelected: boolean): void;
  onCorrect(): void;
};

/** At font scale 1. With less room, the button wraps below the checkbox. */
const MIN_CHECKBOX_WIDTH = 160;

export function AdditionRow({ event, messages, isSelected, onSelect, onCorrect }: Props) {
  const t = useTranslator();
  const { fontScale } = useWindowDimensions();
  const details = describeImportedEvent(event, useHourFormat(), t);
  return (
    <Row canWrap style={styles.row}>
      <View style={[styles.checkbox, { flexBasis: MIN_CHECKBOX_WIDTH * fontScale }]}>
        <CheckboxRow title={event.title} subtitle={details} isChecked={isSelected} onChange={onSelect}>
          <PreviewMessages messages={messages} />
        </CheckboxRow>
      </View>
      <IconButton
        icon={Pencil}
        label={t('transfer.correction.open', { title: event.title })}
        onPress={onCorrect}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 0 },
  checkbox: { flexGrow: 1, flexShrink: 1 },
});
