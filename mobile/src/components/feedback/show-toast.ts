import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

const SHOWN_MS = { good: 2_500, bad: 6_000, undo: 6_000 };

let showing: ToastShowParams | undefined;

/** For outcomes that need no answer. A form shows its own errors, where they stay in sight. */
export function showToast(message: string, tone: 'good' | 'bad' = 'good'): void {
  show(tone, message);
}

/** Says what one tap did, and offers to take it back. */
export function showUndoToast(message: string, undo: () => void): void {
  show('undo', message, () => {
    Toast.hide();
    undo();
  });
}

export function forgetToast(): void {
  showing = undefined;
}

export function resumeToast(): void {
  if (showing) Toast.show(showing);
}

function show(type: keyof typeof SHOWN_MS, message: string, onPress?: () => void): void {
  showing = { type, text1: message, visibilityTime: SHOWN_MS[type], onPress };
  Toast.show(showing);
  AccessibilityInfo.announceForAccessibility(message);
}
