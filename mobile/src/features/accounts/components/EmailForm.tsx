import { requestCode } from '@kvadrat/core/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { call, failureMessage } from '@/api';
import { useZodForm } from '@/lib';
import { Button, Field, Notice, Text } from '@/ui';

import { useStrings } from '../strings';

export function EmailForm({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactElement {
  const t = useStrings();
  const { control, handleSubmit } = useZodForm(requestCode.body, { email });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'email' });
  const sending = useMutation({
    mutationFn: (body: { email: string }) => call(requestCode, { body }),
    onSuccess: (_reply, body) => onSent(body.email),
  });
  const submit = (): void => void handleSubmit((body) => sending.mutate(body))();
  return (
    <>
      <Text colour="ink-soft">{t('intro')}</Text>
      <Field
        label={t('email')}
        hint={t('emailStaysPrivate')}
        error={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {sending.error && <Notice tone="brand" text={failureMessage(sending.error)} />}
      <Button label={t('sendCode')} isBusy={sending.isPending} onPress={submit} />
    </>
  );
}
