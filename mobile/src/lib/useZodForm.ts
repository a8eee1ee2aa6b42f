import { zodResolver } from '@hookform/resolvers/zod';
import { inLanguage } from '@kvadrat/core/api';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useLanguage } from '@/i18n';

/** A form checked by a schema of the contract, with a field's error shown once it is left. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const resolver = zodResolver(schema, inLanguage(useLanguage()));
  return useForm({ resolver, defaultValues, mode: 'onTouched' });
}
