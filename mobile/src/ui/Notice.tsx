import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A tinted line of advice. A `brand` one reports a failure, and is announced. */
export function Notice({
  text,
  tone = 'action',
  icon = 'information-circle-outline',
}: {
  text: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const { box, ink } = TONES[tone];
  return (
    <View
      role={tone === 'brand' ? 'alert' : undefined}
      className={`flex-row gap-2 rounded-lg p-3 ${box}`}
    >
      <Icon name={icon} colour={ink} />
      <Text variant="small" colour={ink} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
