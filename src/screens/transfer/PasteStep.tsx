import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { TextField } from '../../components/molecules/TextField';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from '../shared/StackScreen';

type Props = { initialText: string; onEdit(): void; onConfirm(text: string): void };

/** A longer list scrolls inside its field. */
const TEXT_LINE_COUNT = 6;

export function PasteStep({ initialText, onEdit, onConfirm }: Props) {
  const t = useTranslator();
  const [text, setText] = useState(initialText);

  function changeText(newText: string): void {
    setText(newText);
    onEdit();
  }

  return (
    <StackScreen
      title={t('transfer.paste.title')}
      footer={
        <Button
          label={t('transfer.import.continue')}
          isDisabled={text.trim() === ''}
          onPress={() => onConfirm(text)}
        />
      }
    >
      <ScrollContent>
        <AppText color="textSecondary">{t('transfer.paste.instructions')}</AppText>
        <TextField
          multiline
          numberOfLines={TEXT_LINE_COUNT}
          autoCorrect={false}
          label={t('transfer.paste.label')}
          placeholder={t('transfer.paste.example')}
          value={text}
          onChangeText={changeText}
        />
      </ScrollContent>
    </StackScreen>
  );
}
