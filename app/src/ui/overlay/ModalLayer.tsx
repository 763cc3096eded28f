import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { useServices } from '../../services';
import { Portal } from './Portal';
import { useIsMotionReduced } from './useIsMotionReduced';

const FADE_DURATION_MS = 150;

interface ModalLayerProps {
  label: string;
  /** Called for Android's back button, VoiceOver's escape gesture and the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A view over the navigator. React Native's Modal is a view controller on iOS, which refuses to
 * present one beside another or while another is closing, as when a menu item opens a dialog.
 */
function PhoneModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true }).start();
  }, [opacity]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  useEffect(() => {
    // The latest listener runs first, so the topmost layer closes.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View onAccessibilityEscape={onRequestClose} style={{ flex: 1, opacity }}>
      {children}
    </Animated.View>
  );
}

/** Covers the whole window and takes its input for as long as it is mounted. */
export function ModalLayer(props: ModalLayerProps): ReactElement {
  const { label, onRequestClose, children } = props;
  const isMotionReduced = useIsMotionReduced();
  const { keyboardFocus } = useServices().platform;
  // In a browser, Modal traps the keyboard focus.
  return Platform.OS === 'web' ? (
    <Modal
      transparent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={keyboardFocus?.enterDialog}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  ) : (
    <Portal>
      <PhoneModalLayer {...props} />
    </Portal>
  );
}
