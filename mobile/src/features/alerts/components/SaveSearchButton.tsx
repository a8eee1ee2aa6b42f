import { listSavedSearches, saveSearch, searchSettings } from '@kvadrat/core/alerts';
import type { SearchFilters } from '@kvadrat/core/search';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { call, failureMessage, refresh, useOnline } from '@/api';
import { asMember } from '@/auth';
import { askToNotify } from '@/features/notifications';
import { useFilterSummary } from '@/features/search';
import { useZodForm } from '@/lib';
import { Button, Card, Field, IconButton, Notice, Sheet, showToast, SwitchRow } from '@/ui';

import { useStrings } from '../strings';

const LONGEST_NAME = searchSettings.shape.name.maxLength ?? undefined;

function SaveSheet({
  filters,
  onClose,
}: {
  filters: SearchFilters;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const isOnline = useOnline();
  const summary = useFilterSummary(filters);
  const { control, handleSubmit } = useZodForm(searchSettings, {
    name: summary.slice(0, LONGEST_NAME),
    notify: true,
  });
  const name = useController({ control, name: 'name' });
  const notify = useController({ control, name: 'notify' });
  const saving = useMutation({
    mutationFn: (settings: { name: string; notify: boolean }) =>
      call(saveSearch, { body: { ...settings, filters } }),
    onSuccess(saved) {
      if (saved.notify) void askToNotify();
      void refresh(listSavedSearches);
      onClose();
      showToast(t('saved'));
    },
  });
  const submit = (): void => void handleSubmit((settings) => saving.mutate(settings))();
  return (
    <Sheet title={t('saveSearch')} onClose={onClose}>
      <Field
        label={t('name')}
        hint={summary}
        maxLength={LONGEST_NAME}
        selectTextOnFocus
        value={name.field.value}
        error={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
      />
      <Card className="">
        <SwitchRow label={t('notify')} isOn={notify.field.value} onChange={notify.field.onChange} />
      </Card>
      {saving.error && <Notice tone="brand" text={failureMessage(saving.error)} />}
      <Button label={t('save')} disabled={!isOnline} isBusy={saving.isPending} onPress={submit} />
    </Sheet>
  );
}

export function SaveSearchButton({ filters }: { filters: SearchFilters }): ReactElement {
  const t = useStrings();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="bookmark-outline"
        label={t('saveSearch')}
        onPress={() => asMember(() => setOpen(true))}
      />
      {isOpen && <SaveSheet filters={filters} onClose={() => setOpen(false)} />}
    </>
  );
}
