import {
  archiveListing,
  confirmListing,
  deleteListing,
  relistListing,
  type Listing,
} from '@kvadrat/core/listings';
import { useState, type ReactElement } from 'react';

import { call, failureMessage } from '@/api';
import { Button, Notice, Row, RowGroup, Sheet, Text } from '@/ui';

import { useStrings } from '../../strings';
import { useListingChange } from '../../useListingChange';
import { PriceForm } from './PriceForm';

interface Props {
  listing: Listing;
  onClose: () => void;
  onDeleted?: () => void;
}

export function ManageSheet({ listing, onClose, onDeleted }: Props): ReactElement {
  const t = useStrings();
  const [task, setTask] = useState<'manage' | 'price' | 'sale' | 'deletion'>('manage');
  const change = useListingChange(() => {
    onClose();
    if (task === 'deletion') onDeleted?.();
  });
  const { id, status, deal } = listing;
  const target = { params: { id } };
  const doing = (send: () => Promise<unknown>, done: string) => (): void => {
    if (!change.isPending) change.mutate({ send, done });
  };
  return (
    <Sheet title={t(task)} onClose={onClose}>
      {change.error && <Notice tone="brand" text={failureMessage(change.error)} />}
      {task === 'manage' && (
        <RowGroup>
          {status !== 'sold' && (
            <Row icon="pricetag-outline" label={t('price')} onPress={() => setTask('price')} />
          )}
          {status === 'active' && (
            <Row
              icon="checkmark-circle-outline"
              label={t('confirm')}
              onPress={doing(() => call(confirmListing, target), t('confirmed'))}
            />
          )}
          {deal === 'sale' && (
            <Row
              icon="key-outline"
              label={t(status === 'sold' ? 'correctSale' : 'sale')}
              onPress={() => setTask('sale')}
            />
          )}
          {status === 'active' ? (
            <Row
              icon="archive-outline"
              label={t('archive')}
              onPress={doing(() => call(archiveListing, target), t('wasArchived'))}
            />
          ) : (
            <Row
              icon="refresh-outline"
              label={t('relist')}
              onPress={doing(() => call(relistListing, target), t('relisted'))}
            />
          )}
          <Row
            isDestructive
            icon="trash-outline"
            label={t('deletion')}
            onPress={() => setTask('deletion')}
          />
        </RowGroup>
      )}
      {(task === 'price' || task === 'sale') && (
        <PriceForm listing={listing} isAchieved={task === 'sale'} onDone={onClose} />
      )}
      {task === 'deletion' && (
        <>
          <Text>{t('deleteWarning')}</Text>
          <Button
            look="brand"
            label={t('deleteForGood')}
            isBusy={change.isPending}
            onPress={doing(() => call(deleteListing, target), t('deleted'))}
          />
          <Button look="secondary" label={t('cancel')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
