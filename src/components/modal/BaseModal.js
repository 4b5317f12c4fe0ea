import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../styles/tokens';
import { DirectionView, useDirection } from '../Direction';

const ANIMATION_DURATION_MS = 240;
const BACKDROP_OPACITY = 0.55;
// `onModalHide` precedes the native dismissal, during which iOS refuses to present a modal or picker.
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

const PLACEMENTS = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown', justifyContent: 'flex-end' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut', justifyContent: 'center' },
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
});

/**
 * iOS presents one modal per parent: render a second modal among the children of the first, or
 * open it from the first one's `onHidden`.
 */
export function BaseModal({ isVisible, onClose, onHidden, placement, children }) {
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const window = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const { justifyContent, ...animations } = PLACEMENTS[placement];
  // A sheet extends below the home indicator, and pads its own content.
  const paddingBottom = placement === 'center' ? insets.bottom : 0;
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...(onHidden && { [HIDDEN_EVENT_NAME]: onHidden })}
      {...animations}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropColor={colors.text}
      backdropOpacity={BACKDROP_OPACITY}
      useNativeDriverForBackdrop
      statusBarTranslucent
      navigationBarTranslucent
      deviceHeight={Math.max(frame.height, window.height)}
      style={styles.modal}
    >
      <GestureHandlerRootView style={styles.passThrough}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.passThrough}
        >
          <DirectionView
            direction={direction}
            style={[styles.passThrough, { justifyContent, paddingTop: insets.top, paddingBottom }]}
          >
            {children}
          </DirectionView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
