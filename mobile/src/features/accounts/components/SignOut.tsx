import { useState, type ReactElement } from 'react';

import { endSession, hasUnsentWork } from '@/auth';
import { Button, Row, RowGroup, Sheet, showFailure, Text } from '@/ui';

import { useStrings } from '../strings';

/** Signing out empties the device, so it asks first if something exists only here. */
export function SignOut(): ReactElement {
  const t = useStrings();
  const [isAsking, setAsking] = useState(false);
  const signOutOrAsk = async (): Promise<void> =>
    (await hasUnsentWork()) ? setAsking(true) : endSession();
  return (
    <>
      <RowGroup>
        <Row
          icon="log-out-outline"
          label={t('signOut')}
          isDestructive
          onPress={() => void signOutOrAsk().catch(showFailure)}
        />
      </RowGroup>
      {isAsking && (
        <Sheet title={t('unsentTitle')} onClose={() => setAsking(false)}>
          <Text colour="ink-soft">{t('unsent')}</Text>
          <Button label={t('stay')} onPress={() => setAsking(false)} />
          <Button
            look="secondary"
            label={t('signOutAnyway')}
            onPress={() => {
              setAsking(false);
              endSession().catch(showFailure);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
