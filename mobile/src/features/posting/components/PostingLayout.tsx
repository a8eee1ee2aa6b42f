import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePalette } from '@/theme';

import { useBackgroundWork } from '../drafts/useBackgroundWork';

export function PostingLayout(): ReactElement {
  useBackgroundWork();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().page } }}
    />
  );
}
