import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Prompt, type PromptProps } from '../molecules/Prompt';
import { Overlay } from './Overlay';

/** Open while mounted. `children` are its buttons. */
export function Dialog({ onClose, ...promptProps }: PromptProps & { onClose(): void }) {
  const { colors } = useTheme();
  return (
    <Overlay label={promptProps.title} alignment="center" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, { backgroundColor: colors.surfaceRaised }]}
      >
        <Prompt {...promptProps} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexGrow: 0, width: '90%', maxWidth: 380, marginVertical: spacing.xl, borderRadius: radius.md },
});
