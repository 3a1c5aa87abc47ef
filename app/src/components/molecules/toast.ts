import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error';

const VISIBLE_MS = {success: 3000, error: 6000};

export function showToast(text: string, type: ToastKind = 'success'): void {
  Toast.show({type, text1: text, visibilityTime: VISIBLE_MS[type]});
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  Toast.hide();
}
