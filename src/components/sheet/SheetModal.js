import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors.js';
import { radii, spacing } from '../../theme/layout.js';
import { useTapGuard } from '../tapGuard.js';
import { useInitialFocus } from './useInitialFocus.js';

const TRANSPARENT = { opacity: 0 };
const OPAQUE = { opacity: 1 };
const BELOW_SCREEN = { transform: [{ translateY: '100%' }] };
const ON_SCREEN = { transform: [{ translateY: '0%' }] };

const ENTER = {
  backdrop: { from: TRANSPARENT, to: OPAQUE },
  panel: { from: BELOW_SCREEN, to: ON_SCREEN },
};
const EXIT = {
  backdrop: { from: OPAQUE, to: TRANSPARENT },
  panel: { from: ON_SCREEN, to: BELOW_SCREEN },
};

/** The window of a BottomSheet: backdrop, motion, keyboard avoidance and safe areas. */
export function SheetModal({
  sheet,
  initialFocusRef,
  isFullHeight,
  onBack,
  onBackdropPress,
  children,
}) {
  const tapGuard = useTapGuard();
  const onShow = useInitialFocus(initialFocusRef, sheet);
  const insets = useSafeAreaInsets();
  const isOpen = sheet.phase === 'open';
  const createAnimation = (part) => ({
    animationName: (isOpen ? ENTER : EXIT)[part],
    animationDuration: sheet.duration,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'both',
  });

  function handleBackdropPress() {
    if (tapGuard.getState().isActive) return;
    tapGuard.activateGuard();
    onBackdropPress();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={sheet.phase !== 'hidden'}
      onShow={onShow}
      onRequestClose={() => isOpen && onBack()}
      onDismiss={sheet.finishClosing}
    >
      <Animated.View
        aria-hidden
        style={[styles.backdrop, !isOpen && styles.inert, createAnimation('backdrop')]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the panel's padding for it may go under too.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View
          onAccessibilityEscape={onBack}
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            !isOpen && styles.inert,
            { paddingBottom: insets.bottom },
            createAnimation('panel'),
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.sheet,
    borderColor: colors.cardBorder,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { flexGrow: 1 },
  inert: { pointerEvents: 'none' },
});
