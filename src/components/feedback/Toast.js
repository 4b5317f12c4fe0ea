import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { shadows } from '../../styles/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

const VISIBILITY_MS = 5000;
// Also clears the buttons that float above the tab bar.
const TAB_BAR_CLEARANCE = 120;

/**
 * Shows a short message at the bottom. A modal covers toasts, so a sheet shows messages inline.
 * @param {{ message: string, isError?: boolean, actionLabel?: string, onAction?: Function }} toast
 */
export function showToast(toast) {
  Toast.show({ type: 'message', props: toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

function ToastMessage({ message, isError, actionLabel, onAction }) {
  function handleAction() {
    Toast.hide();
    onAction();
  }

  return (
    <View className="w-full px-gutter">
      <View
        className="min-h-control flex-row items-center gap-2 rounded-control bg-text px-3.5"
        style={shadows.raised}
      >
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? 'scale-expensive' : 'scale-fair'}
        />
        <Text color="surface" className="flex-1 py-gap">
          {message}
        </Text>
        {onAction && (
          <Pressable
            role="button"
            onPress={handleAction}
            className="min-h-touch justify-center px-1 active:opacity-60"
          >
            <Text weight="medium" color="plus">
              {actionLabel}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const toastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
  // The library renders this type until the first toast is shown.
  success: () => <View />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library's own `avoidKeyboard` works on iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + TAB_BAR_CLEARANCE}
      visibilityTime={VISIBILITY_MS}
    />
  );
}
