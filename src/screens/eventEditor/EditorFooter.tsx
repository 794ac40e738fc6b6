import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Row';
import { spacing } from '../../theme/metrics';

type Props = {
  isSaving: boolean;
  onSave(): void;
  onCancel(): void;
  /** Notices that must stay in view. */
  children: ReactNode;
};

export function EditorFooter({ isSaving, onSave, onCancel, children }: Props) {
  return (
    <View style={styles.footer}>
      {children}
      <Row canWrap>
        <Button label="Cancel" variant="text" onPress={onCancel} />
        <View style={styles.save}>
          <Button label="Save" isBusy={isSaving} onPress={onSave} />
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.xs }, save: { flexGrow: 1 } });
