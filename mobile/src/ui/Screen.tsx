import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type ScrollView, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/api';
import { goBack } from '@/lib';
import { PAGE_MARGIN } from '@/theme';

import { useDockClearance } from './Dock';
import { IconButton } from './Icon';
import { useStrings } from './strings';
import { Text } from './Text';

/** A page: centred on wide screens, clear of the status bar and keyboard, with the offline banner. */
export function Screen({
  children,
  underStatusBar,
}: {
  children: ReactNode;
  underStatusBar?: boolean;
}): ReactElement {
  const t = useStrings();
  const isOnline = useOnline();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: underStatusBar && isOnline ? 0 : top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {!isOnline && (
        <Text
          role="alert"
          variant="label"
          colour="caution-ink"
          className="bg-caution-tint px-4 py-2 text-center"
        >
          {t('offline')}
        </Text>
      )}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View role="main" className="w-full max-w-page flex-1 self-center">
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Null on a tab, which has nothing behind it. */
  onBack?: (() => void) | null;
  /** Icon buttons at the end. */
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack = goBack, children }: HeaderProps): ReactElement {
  const t = useStrings();
  return (
    <View className={`min-h-14 flex-row items-center py-1.5 pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}>
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="ink-soft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The scrolling part of a page. It keeps the focused field above the keyboard. */
export function ScrollBody({
  underDock,
  ref,
  ...props
}: ScrollViewProps & { underDock?: boolean; ref?: Ref<ScrollView> }): ReactElement {
  const clearance = useDockClearance();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={110}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: 16,
        paddingHorizontal: PAGE_MARGIN,
        paddingTop: 8,
        paddingBottom: underDock ? clearance : bottom + 24,
      }}
      {...props}
    />
  );
}

/** Pins a page's main actions under its content. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-3 border-t border-line bg-surface px-4 pt-3 md:rounded-t-xl md:border-x"
      style={{ paddingBottom: Math.max(bottom, 12) }}
    >
      {children}
    </View>
  );
}
