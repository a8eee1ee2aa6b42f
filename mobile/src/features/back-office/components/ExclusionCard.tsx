import { formatKm } from '@kvadrat/core/local';
import {
  explainExclusion,
  listRegisterExclusions,
  overruleExclusion,
  type ReviewedExclusion,
} from '@kvadrat/core/register';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { call, refresh, useOnline } from '@/api';
import { useLanguage } from '@/i18n';
import { Badge, Button, Card, showFailure, Text } from '@/ui';

import { SLOW_CALL } from '../patience';
import { useStrings } from '../strings';
import { describeSale } from '../wording';

export function ExclusionCard({ exclusion }: { exclusion: ReviewedExclusion }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const isOnline = useOnline();
  const { row, source_ref, sale } = exclusion;
  const overruling = useMutation({
    mutationFn: ({ id, is_overruled }: { id: string; is_overruled: boolean }) =>
      call(overruleExclusion, { params: { id }, body: { is_overruled } }, SLOW_CALL),
    onSuccess: () => refresh(listRegisterExclusions),
    onError: showFailure,
  });
  return (
    <Card className="gap-1 p-4">
      <Text variant="small" colour="ink-faint">
        {[t('row', { row }), source_ref].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="strong">{explainExclusion(exclusion, language)}</Text>
      {sale && (
        <>
          <Text
            variant="small"
            colour="ink-soft"
          >{`${formatKm(sale.price_bam, language)} · ${describeSale(sale, language)}`}</Text>
          {sale.is_overruled && <Badge tone="good" icon="checkmark" label={t('overruled')} />}
          <Button
            look="secondary"
            className="mt-2"
            label={t(sale.is_overruled ? 'excludeAgain' : 'overrule')}
            disabled={!isOnline}
            isBusy={overruling.isPending && overruling.variables.id === sale.id}
            onPress={() => overruling.mutate({ id: sale.id, is_overruled: !sale.is_overruled })}
          />
        </>
      )}
    </Card>
  );
}
