import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AlertText } from '../components/atoms/AlertText';
import { AppText } from '../components/atoms/AppText';
import { Card } from '../components/atoms/Card';
import { Touchable } from '../components/atoms/Touchable';
import { useTranslator } from '../i18n/useTranslator';
import { useRuntime } from '../runtime/RuntimeContext';
import { LARGE_FONT_SCALE, radius, spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';

const TOAST_DURATION_MS = 6000;
const ACTION_TOAST_DURATION_MS = 12_000;
const TAB_BAR_CLEARANCE = 84;

export function Toast() {
  const t = useTranslator();
  const { noticeStore, services } = useRuntime();
  const message = useStore(noticeStore, state => state.toastMessage);
  const insets = useSafeAreaInsets();
  const isSideBySide = useWindowDimensions().fontScale < LARGE_FONT_SCALE;

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const durationMs = message.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    return services.clock.startTimer(() => noticeStore.setState({ toastMessage: null }), durationMs);
  }, [message, noticeStore, services]);

  if (message === null) {
    return null;
  }
  const { key, values, action } = message;
  return (
    <Card
      fill="text"
      style={[
        styles.toast,
        action && isSideBySide && styles.sideBySide,
        !action && styles.withoutAction,
        { bottom: insets.bottom + TAB_BAR_CLEARANCE },
      ]}
    >
      <AlertText
        message={t(key, values)}
        variant="secondaryStrong"
        color="background"
        isCentered={!action}
        style={action && isSideBySide && styles.messageBesideAction}
      />
      {action && (
        <Touchable
          fill="background"
          onPress={() => {
            noticeStore.setState({ toastMessage: null });
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color="brand">
            {t(action.labelKey)}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.md, right: spacing.md },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  withoutAction: { pointerEvents: 'none' },
  messageBesideAction: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
  },
});
