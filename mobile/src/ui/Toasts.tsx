import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { failureMessage } from '@/api';
import { SHADOWS } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const toast: ToastConfig[string] = ({ text1, type, isVisible }) =>
  isVisible && (
    <View
      role="alert"
      className="mx-4 max-w-md flex-row items-center gap-2 rounded-xl border border-line bg-surface px-4 py-3"
      style={SHADOWS.floating}
    >
      <Icon
        name={type === 'error' ? 'alert-circle' : 'checkmark-circle'}
        colour={type === 'error' ? 'brand-ink' : 'good-ink'}
      />
      <Text variant="label" className="shrink">
        {text1}
      </Text>
    </View>
  );

export function Toasts(): ReactElement {
  return (
    <Toast config={{ success: toast, error: toast }} topOffset={useSafeAreaInsets().top + 60} />
  );
}

export function showToast(text: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showFailure(error: unknown): void {
  showToast(failureMessage(error), 'error');
}
