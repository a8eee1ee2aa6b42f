import '../global.css';

import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { QueryProvider } from '@/api';
import { BUGSNAG_KEY } from '@/config';
import { crashReports } from '@/device/crash-reports';
import { useAccountSync } from '@/features/accounts';
import { usePushes } from '@/features/notifications';
import { useLanguage } from '@/i18n';
import { useSocketConnection } from '@/socket';
import { FONT_FILES, usePalette } from '@/theme';
import { Toasts } from '@/ui';

crashReports.start(BUGSNAG_KEY);

const IS_WEB = Platform.OS === 'web';

/** What runs whichever screen is open. */
function BackgroundWork(): null {
  useAccountSync();
  useSocketConnection();
  usePushes();
  return null;
}

export default function RootLayout(): ReactElement | null {
  const palette = usePalette();
  const language = useLanguage();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  useEffect(() => {
    if (IS_WEB) document.documentElement.lang = language;
  }, [language]);

  // A browser swaps fonts in as they arrive; a phone must have them before it draws text.
  if (!IS_WEB && !hasFonts && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryProvider>
          <StatusBar style="auto" />
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
          />
          <BackgroundWork />
          <Toasts />
        </QueryProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
