import type { ViewProps } from 'react-native';

const ACTIONS = [{ name: 'activate' }];

/** Props for a View that a screen reader can activate, but that leaves touches to its parent. */
export function spokenButtonProps(
  _ref: string,
  onActivate: () => void,
): ViewProps {
  return {
    accessible: true,
    role: 'button',
    // VoiceOver uses the first, TalkBack the other two.
    onAccessibilityTap: onActivate,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: onActivate,
  };
}
