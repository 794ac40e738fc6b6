import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../../i18n/useTranslator';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  /** Keeps the top of the sheet still while the height of `children` changes. */
  isFullHeight?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** A bottom sheet. Open while mounted. */
export function Sheet({ title, isFullHeight, onClose, children }: Props) {
  const t = useTranslator();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} alignment="flex-end" onClose={onClose}>
      <View style={[styles.sheet, isFullHeight && styles.fullHeight, { backgroundColor: colors.background }]}>
        <View style={[styles.handle, { backgroundColor: colors.surfacePressed }]} />
        <Row style={styles.header}>
          <AppText role="heading" variant="heading" color="brand" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '92%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  fullHeight: { flex: 1 },
  handle: { alignSelf: 'center', width: 44, height: 5, marginTop: spacing.xs, borderRadius: radius.pill },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
