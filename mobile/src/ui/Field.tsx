import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A field's problem, shown under it and read out with the field's name. */
export function FieldError({
  label,
  error,
}: {
  label: string;
  error?: string;
}): ReactElement | null {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);
  if (!error) return null;
  return (
    <Text role="alert" aria-label={`${label}: ${error}`} variant="small" colour="brand-ink">
      {error}
    </Text>
  );
}

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose icon and placeholder say enough to the eye. */
  hidesLabel?: boolean;
  icon?: IconName;
  unit?: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hidesLabel,
  icon,
  unit,
  hint,
  error,
  onBlur,
  onFocus,
  className = '',
  ...input
}: FieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const restingEdge = isFocused ? 'border-action' : 'border-line';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hidesLabel && (
        <Text aria-hidden variant="small" colour="ink-soft">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-lg border-[1.5px] bg-well px-3 ${error ? 'border-brand' : restingEdge}`}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette['ink-faint']}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 font-regular text-[16px] text-ink ${input.multiline ? 'min-h-40' : 'min-h-12'}`}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {unit ? <Text colour="ink-faint">{unit}</Text> : null}
      </View>
      <FieldError label={label} error={error} />
      {hint && !error ? (
        <Text variant="caption" colour="ink-faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
