import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup, ScrollBody } from '@/ui';

import { useStrings } from '../strings';
import { OperatorScreen } from './OperatorScreen';

export function BackOfficeScreen(): ReactElement {
  const t = useStrings();
  return (
    <OperatorScreen title={t('backOffice')}>
      <ScrollBody>
        <RowGroup>
          <Row
            icon="library-outline"
            label={t('register')}
            detail={t('registerHint')}
            onPress={() => router.push('/back-office/imports')}
          />
          <Row
            icon="cash-outline"
            label={t('loanRates')}
            onPress={() => router.push('/back-office/rates')}
          />
        </RowGroup>
      </ScrollBody>
    </OperatorScreen>
  );
}
