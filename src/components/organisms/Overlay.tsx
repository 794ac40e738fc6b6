import { use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMotionReduced } from '../../theme/useIsMotionReduced';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from '../atoms/Touchable';
import { OpenOverlaysContext } from './OpenOverlaysContext';

type Props = { label: string; alignment: 'center' | 'flex-end'; onClose(): void; children: ReactNode };

/** A modal layer. The backdrop, the system's back action and an incoming link call `onClose`. */
export function Overlay({ label, alignment, onClose, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const openOverlays = use(OpenOverlaysContext);

  useEffect(() => {
    openOverlays?.add(onClose);
    return () => void openOverlays?.delete(onClose);
  }, [openOverlays, onClose]);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          styles.container,
          { justifyContent: alignment, paddingTop: insets.top, backgroundColor: colors.backdrop },
        ]}
      >
        <Touchable
          role={undefined}
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
          pressedStyle={{}}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, alignItems: 'center' } });
