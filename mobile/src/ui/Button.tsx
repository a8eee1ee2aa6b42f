import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { box: 'bg-action', ink: 'on-fill' },
  brand: { box: 'bg-brand', ink: 'on-fill' },
  secondary: { box: 'border border-line bg-well', ink: 'ink' },
  quiet: { box: '', ink: 'action-ink' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  isBusy,
  disabled,
  className = '',
}: Props): ReactElement {
  const palette = usePalette();
  const { box, ink } = LOOKS[look];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 ${box} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} colour={ink} />
      )}
      <Text variant="strong" colour={ink} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
