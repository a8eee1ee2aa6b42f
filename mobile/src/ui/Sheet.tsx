import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/theme';

import { IconButton } from './Icon';
import { useStrings } from './strings';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** For content whose height changes as it is used, such as search results. */
  isTall?: boolean;
  children: ReactNode;
}

function Backing(): ReactElement {
  return <View className="absolute inset-0 rounded-t-2xl bg-page" />;
}

/** Open for as long as it is rendered. The modal around it holds the focus, and Back or Escape closes it. */
export function Sheet({ title, onClose, isTall, children }: Props): ReactElement {
  const t = useStrings();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-veil"
        />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, pointerEvents: 'box-none' }}>
          <View
            className="w-full max-w-page flex-1 self-center"
            style={{ marginTop: top + 24, pointerEvents: 'box-none' }}
          >
            <BottomSheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              enablePanDownToClose
              enableDynamicSizing={!isTall}
              snapPoints={isTall ? ['100%'] : undefined}
              maxDynamicContentSize={height - top - 24}
              handleComponent={null}
              backgroundComponent={Backing}
              onClose={onClose}
            >
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                  gap: 16,
                  padding: PAGE_MARGIN,
                  paddingBottom: bottom + PAGE_MARGIN,
                }}
              >
                <View className="-mr-2 flex-row items-center">
                  <Text role="heading" variant="title" className="flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('close')} onPress={onClose} />
                </View>
                {children}
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
