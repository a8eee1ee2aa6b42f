import { confirmListing, type OwnListing } from '@kvadrat/core/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { call } from '@/api';
import { Button, Notice, showFailure, Text } from '@/ui';

import { useStrings } from '../../strings';
import { useListingChange } from '../../useListingChange';

/** What only the owner is told about a listing. */
export function OwnerNotes({
  listing: { id, own, status },
}: {
  listing: OwnListing;
}): ReactElement {
  const t = useStrings();
  const change = useListingChange();
  const confirm = (): void =>
    change.mutate(
      { send: () => call(confirmListing, { params: { id } }), done: t('confirmed') },
      { onError: showFailure },
    );
  return (
    <View className="gap-2">
      <Text variant="small" colour="ink-soft">
        {t('audience', { views: own.views, favourites: own.favourites })}
      </Text>
      {status === 'archived' && <Notice icon="eye-off-outline" text={t('hidden')} />}
      {own.price_unusual && <Notice tone="caution" text={t('unusual')} />}
      {own.needs_confirming && (
        <>
          <Notice tone="caution" icon="time-outline" text={t('stillAvailable')} />
          <Button
            icon="checkmark"
            label={t('confirm')}
            isBusy={change.isPending}
            onPress={confirm}
          />
        </>
      )}
    </View>
  );
}

export function OwnerActions({
  listing,
  onManage,
}: {
  listing: OwnListing;
  onManage: () => void;
}): ReactElement {
  const t = useStrings();
  return (
    <>
      <Button
        className="flex-1"
        look="secondary"
        icon="ellipsis-horizontal"
        label={t('manage')}
        onPress={onManage}
      />
      {listing.status !== 'sold' && (
        <Button
          className="flex-1"
          icon="pencil"
          label={t('edit')}
          onPress={() => router.push(`/post?edit=${listing.id}`)}
        />
      )}
    </>
  );
}
