import { View } from 'react-native';

export const MAX_PHONE_WIDTH = 500;

const FRAME_STYLE = { width: 390, height: 844, maxHeight: '96%', border: 0, borderRadius: 24 };

/** Loads this page in a phone-sized iframe, so that modals and window dimensions match a phone. */
export function PhoneFrame() {
  return (
    <View className="flex-1 items-center justify-center bg-border">
      <iframe title="Bleibe" src={location.href} style={FRAME_STYLE} />
    </View>
  );
}
