import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TONES = {
  neutral: { box: 'bg-well', ink: 'ink-soft' },
  action: { box: 'bg-action-tint', ink: 'action-ink' },
  brand: { box: 'bg-brand-tint', ink: 'brand-ink' },
  good: { box: 'bg-good-tint', ink: 'good-ink' },
  caution: { box: 'bg-caution-tint', ink: 'caution-ink' },
  photo: { box: 'bg-veil', ink: 'on-fill' },
} as const;
export type Tone = keyof typeof TONES;

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const { box, ink } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${box}`}
    >
      {icon && <Icon name={icon} size={13} colour={ink} />}
      <Text variant="micro" colour={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
