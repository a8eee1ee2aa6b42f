import type { PriceListFields, PriceListInput } from '@kvadrat/core/stays';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';

import { DatePicker } from '@/device/date-picker';
import { FieldError, NumberField, Text } from '@/ui';

export type PriceListControl = Control<PriceListInput, unknown, PriceListFields>;

interface FigureProps {
  control: PriceListControl;
  name: FieldPathByValue<PriceListInput, number | null | undefined>;
  label: string;
  unit?: string;
  hint?: string;
  className?: string;
}

export function FigureField({ control, name, ...props }: FigureProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <NumberField
      inputMode="numeric"
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface SeasonDayProps {
  control: PriceListControl;
  name: `seasons.${number}.${'from' | 'to'}`;
  label: string;
}

export function SeasonDayField({ control, name, label }: SeasonDayProps): ReactElement {
  // One season's days can put another in the wrong, or right again.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'seasons' } });
  return (
    <View className="flex-1 gap-1.5">
      <Text aria-hidden variant="small" colour="ink-soft">
        {label}
      </Text>
      <DatePicker label={label} value={field.value ?? ''} onChange={field.onChange} />
      <FieldError label={label} error={fieldState.error?.message} />
    </View>
  );
}
