import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces a non-null `message` to screen readers on mount and on change.
 * It replaces `aria-live`, which iOS ignores.
 */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
