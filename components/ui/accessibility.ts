import { useEffect } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

/** Takes a view out of reach of screen readers and, on the web, of the keyboard. */
export const outOfReach = (isOut = true): ViewProps =>
  isOut ? { 'aria-hidden': true, ...Platform.select({ web: { inert: true } }) } : {};

/** Has new text spoken. Spread the result on the view that shows it. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return { role: 'alert' } as const;
}
