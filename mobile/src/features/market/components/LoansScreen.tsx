import { fieldProblems, inLanguage } from '@kvadrat/core/api';
import { listLoanRates, loanTerms } from '@kvadrat/core/market';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useRoute } from '@/api';
import { useLanguage } from '@/i18n';
import { Card, EmptyState, Header, Loaded, NumberField, Screen, ScrollBody, Text } from '@/ui';

import { useStrings } from '../strings';
import { BankCard } from './BankCard';

const USUAL = { amount: 100_000, years: 20 };

export function LoansScreen(): ReactElement {
  const t = useStrings();
  const linked = useLocalSearchParams<{ amount?: string }>();
  const [amount, setAmount] = useState<number | null>(
    loanTerms.shape.amount.catch(USUAL.amount).parse(Number(linked.amount)),
  );
  const [years, setYears] = useState<number | null>(USUAL.years);
  const rates = useRoute(listLoanRates, {});
  const { data: terms, error } = loanTerms.safeParse({ amount, years }, inLanguage(useLanguage()));
  const problems = error ? fieldProblems(error) : {};
  return (
    <Screen>
      <Header title={t('loans')} />
      <ScrollBody>
        <Card className="flex-row gap-3 p-4">
          <NumberField
            className="flex-[3]"
            label={t('amount')}
            unit="KM"
            value={amount}
            onChange={setAmount}
            error={problems.amount}
          />
          <NumberField
            className="flex-[2]"
            label={t('years')}
            inputMode="numeric"
            value={years}
            onChange={setYears}
            error={problems.years}
          />
        </Card>
        <Loaded query={rates}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState icon="business-outline" title={t('noRates')} hint={t('noRatesHint')} />
            ) : (
              <>
                {items.map((rate) => (
                  <BankCard key={rate.id} rate={rate} terms={terms} />
                ))}
                <Text variant="small" colour="ink-soft">
                  {t('loanNote')}
                </Text>
              </>
            )
          }
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
