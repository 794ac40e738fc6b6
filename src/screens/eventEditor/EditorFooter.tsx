import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Row';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

type Props = {
  isSaving: boolean;
  onSave(): void;
  /** Its button is hidden while the keyboard is open, which leaves a small phone little room for the fields. */
  onSaveAndAddAnother?(): void;
  onCancel(): void;
  /** Notices that must stay in view. */
  children: ReactNode;
};

export function EditorFooter({ isSaving, onSave, onSaveAndAddAnother, onCancel, children }: Props) {
  const t = useTranslator();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.footer}>
      {children}
      <Row canWrap>
        <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
        <View style={styles.save}>
          <Button label={t('editor.save')} isBusy={isSaving} onPress={onSave} />
        </View>
      </Row>
      {onSaveAndAddAnother && !isKeyboardVisible && (
        <Button
          label={t('editor.saveAndAddAnother')}
          variant="secondary"
          isDisabled={isSaving}
          onPress={onSaveAndAddAnother}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.xs }, save: { flexGrow: 1 } });
