import type { ReactElement } from 'react';

import { useUser } from '@/auth';
import { AccountSettings } from '@/features/accounts';
import { Card, Header, MembersOnly, Row, Screen, ScrollBody } from '@/ui';

import { useStrings } from '../strings';

export function ProfileScreen(): ReactElement {
  const t = useStrings();
  const user = useUser();
  return (
    <Screen>
      <Header title={t('profile')} onBack={null} />
      <ScrollBody underDock>
        <Card className="">
          <MembersOnly>
            <Row
              icon="person-circle-outline"
              label={user?.display_name || t('member')}
              detail={user?.email}
            />
          </MembersOnly>
        </Card>
        <AccountSettings />
      </ScrollBody>
    </Screen>
  );
}
