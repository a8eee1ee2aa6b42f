import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-12 flex-row items-center gap-3 px-4 py-3"
    >
      <Text className="flex-1">{label}</Text>
      <View
        className={`w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-action' : 'bg-line-strong'}`}
      >
        <View className="h-6 w-6 rounded-full bg-on-fill" />
      </View>
    </Touchable>
  );
}
