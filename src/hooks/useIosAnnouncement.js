import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads out each new `message` on iOS, which ignores `aria-live`. */
export function useIosAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
