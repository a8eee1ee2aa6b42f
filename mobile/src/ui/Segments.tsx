import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** Tabs within a screen. */
export function Segments<Value>({
  options,
  value,
  onChange,
  className = '',
}: Props<Value>): ReactElement {
  return (
    <View
      role="tablist"
      className={`flex-row rounded-full border border-line bg-surface ${className}`}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-11 flex-1 items-center justify-center rounded-full px-3 ${option.value === value ? 'bg-action-tint' : ''}`}
        >
          <Text variant="label" colour={option.value === value ? 'action-ink' : 'ink-soft'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
