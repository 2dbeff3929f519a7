import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads a new `message` out with VoiceOver. Android does that itself, for `aria-live`. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
