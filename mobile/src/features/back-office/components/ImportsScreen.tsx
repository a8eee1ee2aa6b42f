import { listRegisterImports } from '@kvadrat/core/register';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedRoute } from '@/api';
import { ActionBar, Button, Card, EmptyState, PagedList, Touchable } from '@/ui';

import { useStrings } from '../strings';
import { ImportHeading } from './ImportHeading';
import { OperatorScreen } from './OperatorScreen';

function ImportList(): ReactElement {
  const t = useStrings();
  return (
    <PagedList
      query={usePagedRoute(listRegisterImports, { query: {} })}
      empty={<EmptyState icon="library-outline" title={t('noImports')} hint={t('noImportsHint')} />}
      renderItem={(summary) => (
        <Touchable onPress={() => router.push(`/back-office/imports/${summary.id}`)}>
          <Card>
            <ImportHeading summary={summary} withCounts />
          </Card>
        </Touchable>
      )}
    />
  );
}

export function ImportsScreen(): ReactElement {
  const t = useStrings();
  return (
    <OperatorScreen title={t('register')}>
      <ImportList />
      <ActionBar>
        <Button
          className="flex-1"
          icon="add"
          label={t('newImport')}
          onPress={() => router.push('/back-office/imports/new')}
        />
      </ActionBar>
    </OperatorScreen>
  );
}
