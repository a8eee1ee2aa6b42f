import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { failureMessage } from '@/api';
import { SHADOWS, type Colour } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function toastWith(icon: IconName, colour: Colour, role?: 'link'): ToastConfig[string] {
  return ({ text1, text2, isVisible, onPress }) =>
    isVisible && (
      <View
        role="alert"
        className="mx-4 max-w-md rounded-xl border border-line bg-surface"
        style={SHADOWS.floating}
      >
        <Pressable role={role} onPress={onPress} className="flex-row items-center gap-3 px-4 py-3">
          <Icon name={icon} colour={colour} />
          <View className="shrink">
            <Text variant="label">{text1}</Text>
            {text2 ? (
              <Text variant="small" colour="ink-soft" numberOfLines={2}>
                {text2}
              </Text>
            ) : null}
          </View>
        </Pressable>
      </View>
    );
}

const KINDS = {
  success: toastWith('checkmark-circle', 'good-ink'),
  error: toastWith('alert-circle', 'brand-ink'),
  link: toastWith('notifications', 'action-ink', 'link'),
};

export function Toasts(): ReactElement {
  return <Toast config={KINDS} topOffset={useSafeAreaInsets().top + 60} />;
}

export function showToast(text: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: text, onPress: () => Toast.hide() });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showFailure(error: unknown): void {
  showToast(failureMessage(error), 'error');
}

/** A toast that leads somewhere, and so stays longer. */
export function showLinkToast(title: string, detail: string, onOpen: () => void): void {
  const onPress = (): void => {
    Toast.hide();
    onOpen();
  };
  Toast.show({ type: 'link', text1: title, text2: detail, visibilityTime: 10_000, onPress });
  AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
}
