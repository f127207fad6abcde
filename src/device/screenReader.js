import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  /** Waits its turn, or VoiceOver would drop it when the tapped button goes away. */
  announce: text => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  focus: element => element && AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
