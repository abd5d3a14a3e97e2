import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to screen readers after any speech in progress, so that it never cuts an order short. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}

/** Announces `message` to screen readers when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
