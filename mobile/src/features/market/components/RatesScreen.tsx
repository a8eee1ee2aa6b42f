import { formatDay } from '@kvadrat/core/local';
import { importLoanRates, listLoanRates, type LoanRate } from '@kvadrat/core/market';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { call, failureMessage, refresh, useOnline, useRoute } from '@/api';
import { useUser } from '@/auth';
import { pickDocument } from '@/device/files';
import { useLanguage } from '@/i18n';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  Loaded,
  MembersOnly,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  showToast,
  Text,
} from '@/ui';

import { useStrings } from '../strings';
import { useWording } from '../useWording';
import { RateSheet } from './RateSheet';

function Rates(): ReactElement {
  const t = useStrings();
  const say = useWording();
  const language = useLanguage();
  const isOnline = useOnline();
  const rates = useRoute(listLoanRates, {});
  const [editing, setEditing] = useState<{ rate?: LoanRate } | null>(null);
  const importing = useMutation({
    async mutationFn() {
      const file = await pickDocument();
      if (!file) return;
      const { imported } = await call(importLoanRates, {}, { file });
      showToast(t('imported', { banks: imported }));
      await refresh(listLoanRates);
    },
  });
  return (
    <>
      <ScrollBody>
        <Text variant="small" colour="ink-soft">
          {t('fileHint')}
        </Text>
        {importing.error && <Notice tone="brand" text={failureMessage(importing.error)} />}
        <Loaded query={rates}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState icon="business-outline" title={t('noRates')} />
            ) : (
              <RowGroup>
                {items.map((rate) => (
                  <Row
                    key={rate.id}
                    label={rate.bank}
                    detail={
                      rate.is_sample
                        ? t('sampleBadge')
                        : t('updated', { day: formatDay(rate.updated_at, language) })
                    }
                    value={`${say.rate(rate.nominal_pct)} / ${say.rate(rate.effective_pct)}`}
                    onPress={() => setEditing({ rate })}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      </ScrollBody>
      <ActionBar>
        <Button
          className="flex-1"
          look="secondary"
          label={t('importFile')}
          isBusy={importing.isPending}
          disabled={!isOnline}
          onPress={importing.mutate}
        />
        <Button
          className="flex-1"
          label={t('addBank')}
          disabled={!isOnline}
          onPress={() => setEditing({})}
        />
      </ActionBar>
      {editing && <RateSheet rate={editing.rate} onClose={() => setEditing(null)} />}
    </>
  );
}

export function RatesScreen(): ReactElement {
  const t = useStrings();
  const isOperator = useUser()?.is_operator;
  return (
    <Screen>
      <Header title={t('rates')} />
      <MembersOnly icon="lock-closed-outline" title={t('operatorsOnly')}>
        {isOperator ? (
          <Rates />
        ) : (
          <EmptyState icon="lock-closed-outline" title={t('operatorsOnly')} />
        )}
      </MembersOnly>
    </Screen>
  );
}
