import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const EDGES_ABOVE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

/** Keeps a screen inside the safe area and above the keyboard. */
export function ScreenFrame({ isAboveTabBar, children }: { isAboveTabBar?: boolean; children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise remain as a gap above it.
      keyboardVerticalOffset={isAboveTabBar ? 0 : -insets.bottom}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <SafeAreaView edges={isAboveTabBar ? EDGES_ABOVE_TAB_BAR : undefined} style={styles.column}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
