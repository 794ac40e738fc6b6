import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Row';
import { useTranslator } from '../../i18n/useTranslator';

type Props = {
  isSaving: boolean;
  onSave(): void;
  onCancel(): void;
  secondaryButton: ReactNode;
  /** Notices that must stay in view. */
  children: ReactNode;
};

export function EditorFooter({ isSaving, onSave, onCancel, secondaryButton, children }: Props) {
  const t = useTranslator();
  return (
    <>
      {children}
      <Row canWrap>
        <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
        <View style={styles.save}>
          <Button label={t('editor.save')} isBusy={isSaving} onPress={onSave} />
        </View>
      </Row>
      {secondaryButton}
    </>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 } });
