import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `text` when it appears or changes. A falsy `text` is skipped. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/**
 * Only Android implements `aria-live` on a View. Call this beside it, with the region's `texts`,
 * to have VoiceOver speak the truthy ones after its current speech.
 */
export function useIosLiveRegion(texts) {
  const text = texts.filter(Boolean).join(', ');
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
