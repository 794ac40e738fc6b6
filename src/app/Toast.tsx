import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AlertText } from '../components/atoms/AlertText';
import { Card } from '../components/atoms/Card';
import { useTranslator } from '../i18n/useTranslator';
import { useRuntime } from '../runtime/RuntimeContext';
import { spacing } from '../theme/metrics';

const TOAST_DURATION_MS = 6000;
const TAB_BAR_CLEARANCE = 84;

export function Toast() {
  const t = useTranslator();
  const { noticeStore, services } = useRuntime();
  const message = useStore(noticeStore, state => state.toastMessage);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    return services.clock.startTimer(() => noticeStore.setState({ toastMessage: null }), TOAST_DURATION_MS);
  }, [message, noticeStore, services]);

  if (message === null) {
    return null;
  }
  return (
    <Card fill="text" style={[styles.toast, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
      <AlertText
        message={t(message.key, message.values)}
        variant="secondaryStrong"
        color="background"
        isCentered
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
});
