import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useServiceInfo } from '@/api';
import { NotificationsButton } from '@/features/notifications';
import { usePalette } from '@/theme';
import { Badge, IconButton, Text } from '@/ui';

import { useStrings } from '../strings';

export function Masthead(): ReactElement {
  const t = useStrings();
  const palette = usePalette();
  const isDemo = useServiceInfo()?.demo;
  return (
    <View className="-mr-2 flex-row items-center gap-2">
      <Svg aria-hidden width={30} height={30} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={9} fill={palette.brand} />
        <Path
          d="M7.5 14.5L16 7l8.5 7.5v10h-17zM13 15v6h6v-6z"
          fillRule="evenodd"
          fill={palette['on-fill']}
        />
      </Svg>
      <Text variant="title">Kvadrat</Text>
      <View className="flex-1 justify-center">
        {isDemo && <Badge tone="caution" label={t('demo')} />}
      </View>
      <NotificationsButton />
      <IconButton
        icon="person-circle-outline"
        label={t('profile')}
        onPress={() => router.navigate('/profile')}
      />
    </View>
  );
}
