import type { ReactElement, ReactNode } from 'react';

import { useUser } from '@/auth';
import { EmptyState, Header, MembersOnly, Screen } from '@/ui';

import { useStrings } from '../strings';

/** The frame of every back-office page. Its children are mounted only for an operator. */
export function OperatorScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const t = useStrings();
  const isOperator = useUser()?.is_operator;
  return (
    <Screen>
      <Header title={title} />
      <MembersOnly icon="lock-closed-outline" title={t('operatorsOnly')}>
        {isOperator ? (
          children
        ) : (
          <EmptyState
            icon="lock-closed-outline"
            title={t('operatorsOnly')}
            hint={t('operatorsOnlyHint')}
          />
        )}
      </MembersOnly>
    </Screen>
  );
}
