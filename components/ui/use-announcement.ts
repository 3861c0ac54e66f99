import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough that a screen reader speaks the end of a typed number, not each digit's result. */
const ANNOUNCEMENT_DELAY_MS = 800;

/** Has screen readers speak `text` once it stops changing. */
export function useAnnouncement(text: string, { isInitialAnnounced = false } = {}): void {
  const announcedTextRef = useRef(isInitialAnnounced ? undefined : text);
  useEffect(() => {
    if (text === announcedTextRef.current) return undefined;
    const timer = setTimeout(() => {
      announcedTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
