import type { ReactElement, ReactNode } from 'react';

import { Header, MembersOnly, Screen, ScrollBody } from '@/ui';

import { useStrings } from '../strings';
import { useExit } from '../useStepNavigation';

/** The page around whatever stands between a member and the form: loading, signing in, a draft that is gone. */
export function Doorway({
  isEdit,
  children,
}: {
  isEdit?: boolean;
  children: ReactNode;
}): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <Header title={t(isEdit ? 'editListing' : 'newListing')} onBack={useExit()} />
      <ScrollBody>
        <MembersOnly title={t('signIn')}>{children}</MembersOnly>
      </ScrollBody>
    </Screen>
  );
}
