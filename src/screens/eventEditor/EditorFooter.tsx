import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Row';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';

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
    <View style={styles.footer}>
      {children}
      <Row canWrap>
        <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
        <View style={styles.save}>
          <Button label={t('editor.save')} isBusy={isSaving} onPress={onSave} />
        </View>
      </Row>
      {secondaryButton}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.xs }, save: { flexGrow: 1 } });
