import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useUser } from '@/auth';
import { AccountSettings } from '@/features/accounts';
import { Card, Header, MembersOnly, Row, RowGroup, Screen, ScrollBody } from '@/ui';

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
        {user && (
          <RowGroup>
            <Row
              icon="albums-outline"
              label={t('myListings')}
              onPress={() => router.push('/my-listings')}
            />
            <Row
              icon="analytics-outline"
              label={t('myValuations')}
              onPress={() => router.push('/valuation/mine')}
            />
            {user.is_operator && (
              <Row
                icon="briefcase-outline"
                label={t('backOffice')}
                onPress={() => router.push('/back-office')}
              />
            )}
          </RowGroup>
        )}
        <AccountSettings />
      </ScrollBody>
    </Screen>
  );
}
