import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Photo, Text } from '@/ui';

export function Summary({
  cover,
  title,
  detail,
}: {
  cover?: string;
  title: string;
  detail: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-md bg-well">
        {cover ? (
          <Photo url={cover} alt="" size="small" className="absolute inset-0" />
        ) : (
          <Icon name="image-outline" />
        )}
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" colour="ink-soft">
          {detail}
        </Text>
      </View>
    </View>
  );
}
