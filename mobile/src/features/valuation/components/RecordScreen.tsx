import { sarajevoDay } from '@kvadrat/core/local';
import { getValuation, type ValuationRecord } from '@kvadrat/core/valuation';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RequestFailure, useRoute } from '@/api';
import { asMember } from '@/auth';
import { useLanguage } from '@/i18n';
import { goBack } from '@/lib';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  IconButton,
  Loaded,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Sheet,
  showFailure,
  showToast,
  Text,
} from '@/ui';

import { inputOf } from '../form';
import { makeValuation, removeValuation, savePdf, setShared, shareValuation } from '../records';
import { useStrings } from '../strings';
import { ResultSkeleton, ValuationResult } from './ValuationResult';

function Record({
  record,
  isFromForm,
}: {
  record: ValuationRecord;
  isFromForm: boolean;
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const [isRemoving, setRemoving] = useState(false);
  const [today] = useState(() => sarajevoDay(new Date()));
  const { mutate: attempt, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: showFailure,
  });
  const input = inputOf(record.inputs);
  const params = { prefill: JSON.stringify(input) };

  async function share(): Promise<void> {
    if ((await shareValuation(record, language)) === 'copied') showToast(t('linkCopied'));
  }
  async function valueAgain(): Promise<void> {
    const { id, is_mine } = await makeValuation(input);
    router.setParams({ id });
    if (is_mine) showToast(t('kept'));
  }
  async function remove(): Promise<void> {
    await removeValuation(record);
    setRemoving(false);
    showToast(t('removed'));
    goBack();
  }

  const actions = (
    <RowGroup>
      <Row
        icon="options-outline"
        label={t('change')}
        onPress={
          isFromForm && router.canGoBack()
            ? goBack
            : () => router.push({ pathname: '/valuation', params })
        }
      />
      {record.valued_on < today && (
        <Row icon="refresh-outline" label={t('valueAgain')} onPress={() => attempt(valueAgain)} />
      )}
      {!record.is_mine && (
        <Row
          icon="bookmark-outline"
          label={t('keep')}
          onPress={() => asMember(() => attempt(valueAgain))}
        />
      )}
    </RowGroup>
  );
  return (
    <Screen>
      <Header title={t('estimate')}>
        <IconButton
          icon="download-outline"
          label={t('savePdf')}
          disabled={isPending}
          onPress={() => attempt(() => savePdf(record, language))}
        />
        <IconButton
          icon="share-outline"
          label={t('share')}
          disabled={isPending}
          onPress={() => attempt(share)}
        />
      </Header>
      <ScrollBody>
        <ValuationResult valuation={record} actions={actions}>
          {record.is_mine && record.is_shared && (
            <Row
              icon="link-outline"
              label={t('stopSharing')}
              detail={t('sharedHint')}
              onPress={() => attempt(() => setShared(record, false))}
            />
          )}
          {record.is_mine && (
            <Row
              isDestructive
              icon="trash-outline"
              label={t('remove')}
              onPress={() => setRemoving(true)}
            />
          )}
        </ValuationResult>
      </ScrollBody>
      <ActionBar>
        <Button
          className="flex-1"
          icon="pricetag-outline"
          label={t('sell')}
          onPress={() => asMember(() => router.push({ pathname: '/post', params }))}
        />
      </ActionBar>
      {isRemoving && (
        <Sheet title={t('removeQuestion')} onClose={() => setRemoving(false)}>
          <Text colour="ink-soft">{t('removeHint')}</Text>
          <Button
            look="brand"
            label={t('removeConfirm')}
            isBusy={isPending}
            onPress={() => attempt(remove)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

/** A kept valuation, as it was made. */
export function RecordScreen(): ReactElement {
  const t = useStrings();
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const query = useRoute(getValuation, { params: { id } });
  const isGone =
    query.error instanceof RequestFailure &&
    (query.error.status === 404 || query.error.status === 400);
  if (query.data && !isGone) return <Record record={query.data} isFromForm={from === 'form'} />;
  return (
    <Screen>
      <Header title={t('estimate')} />
      <ScrollBody>
        {isGone ? (
          <EmptyState
            icon="link-outline"
            title={t('unavailable')}
            hint={t('unavailableHint')}
            action={{ label: t('newValuation'), onPress: () => router.replace('/valuation') }}
          />
        ) : (
          <Loaded query={query} skeleton={<ResultSkeleton />}>
            {() => null}
          </Loaded>
        )}
      </ScrollBody>
    </Screen>
  );
}
