import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const PAUSE_MS = 800;

/** Has a phone's screen reader say the text when it appears. A browser needs a role for that. */
export function useAnnouncement(text: string | false | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** News comes as a sheet closes or the screen changes, and on iOS that cuts a plain announcement short. */
export function announceAtOnce(text: string) {
  if (Platform.OS !== 'web')
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      priority: 'high',
    });
}

/** iOS has no live regions, so there a changed text is said once the typing or tapping pauses. */
export function useLiveOnIos(text: string) {
  const said = useRef(text);
  useEffect(() => {
    if (Platform.OS !== 'ios' || text === said.current) return;
    const pause = setTimeout(() => {
      said.current = text;
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }, PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);
}
