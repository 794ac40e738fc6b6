import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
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

export function AdditionRow({ event, messages, isSelected, onSelect, onCorrect }: Props) {
  const t = useTranslator();
  const details = describeImportedEvent(event, useHourFormat(), t);
  return (
    <Row>
      <View style={styles.checkbox}>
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

const styles = StyleSheet.create({ checkbox: { flex: 1 } });
