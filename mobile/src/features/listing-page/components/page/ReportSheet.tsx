import {
  listingReport,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportListing,
  type ListingReport,
} from '@kvadrat/core/listings';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { call, failureMessage } from '@/api';
import { useLanguage } from '@/i18n';
import { useZodForm } from '@/lib';
import { Button, ChoiceChips, Field, Notice, Sheet, showToast } from '@/ui';

import { useStrings } from '../../strings';

export function ReportSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { control, handleSubmit } = useZodForm(listingReport, { note: '' });
  const report = useMutation({
    mutationFn: (body: ListingReport) => call(reportListing, { params: { id }, body }),
    onSuccess() {
      onClose();
      showToast(t('reported'));
    },
  });
  const options = REPORT_REASONS.map((value) => ({
    value,
    label: REPORT_REASON_LABELS[value][language],
  }));
  return (
    <Sheet title={t('report')} onClose={onClose}>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChoiceChips
            label={t('reason')}
            options={options}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <Field
            multiline
            label={t('note')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {report.error && <Notice tone="brand" text={failureMessage(report.error)} />}
      <Button
        label={t('sendReport')}
        isBusy={report.isPending}
        onPress={handleSubmit((body) => report.mutate(body))}
      />
    </Sheet>
  );
}
