import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say these words as they appear or change. Android and browsers do that for `aria-live`; iOS doesn't. */
export default function useAnnouncement(...parts) {
  const words = parts.filter(Boolean).join('. ');
  useEffect(() => {
    if (words && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words]);
}
