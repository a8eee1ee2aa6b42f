import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/ui';

import { useStrings } from '../strings';

export function LoanLink({ price }: { price: number }): ReactElement {
  const t = useStrings();
  return (
    <RowGroup>
      <Row
        icon="calculator-outline"
        label={t('loanLink')}
        detail={t('loanLinkHint')}
        onPress={() => router.push(`/loans?amount=${price}`)}
      />
    </RowGroup>
  );
}
