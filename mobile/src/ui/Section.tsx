import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {action && <Button look="quiet" className="-my-3 -mr-3" {...action} />}
      </View>
      {children}
    </View>
  );
}
