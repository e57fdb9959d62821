import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHOWN_MS = { good: 2_500, bad: 6_000, undo: 6_000 };

/** For outcomes outside a form. On iOS a form covers toasts, so it shows its errors itself. */
export function showToast(message: string, tone: 'good' | 'bad' = 'good'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: SHOWN_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Says what one tap did, and offers to take it back. */
export function showUndoToast(message: string, undo: () => void): void {
  function onPress(): void {
    Toast.hide();
    undo();
  }
  Toast.show({ type: 'undo', text1: message, visibilityTime: SHOWN_MS.undo, onPress });
  AccessibilityInfo.announceForAccessibility(message);
}
