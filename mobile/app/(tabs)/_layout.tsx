import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { startPosting } from '@/features/posting';
import { Dock } from '@/ui';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <Dock
          activeTab={state.routes[state.index]?.name}
          onOpen={(tab) => navigation.navigate(tab)}
          onPost={() => startPosting()}
        />
      )}
    />
  );
}
