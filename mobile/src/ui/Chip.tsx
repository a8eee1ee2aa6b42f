import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'button',
}: ChipProps): ReactElement {
  const ink = isSelected ? 'action-ink' : 'ink-soft';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-action bg-action-tint' : 'border-line bg-surface'}`}
    >
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text variant={isSelected ? 'label' : 'small'} colour={ink} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Lets a second press on the chosen chip take the choice back. */
  onClear?: () => void;
  error?: string;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  onClear,
  error,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="small" colour="ink-soft">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => (option.value === value && onClear ? onClear() : onChange(option.value))}
          />
        ))}
      </View>
      <FieldError label={label} error={error} />
    </View>
  );
}
