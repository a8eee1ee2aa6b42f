import { PHOTO_ROOM_LABELS, PHOTO_ROOMS } from '@kvadrat/core/listings';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { failureMessage } from '@/api';
import { useLanguage } from '@/i18n';
import { Button, ChoiceChips, IconButton, Notice, Photo, Sheet } from '@/ui';

import type { DraftPhoto } from '../drafts/draft';
import { changePhoto, movePhoto, removePhoto, rework } from './arranging';
import { useStrings } from './strings';
import { retryUploads, useTransfers } from './uploads';

interface Props {
  draftId: string;
  photo: DraftPhoto;
  address: string | undefined;
  index: number;
  count: number;
  onClose: () => void;
}

export function PhotoSheet({
  draftId,
  photo,
  address,
  index,
  count,
  onClose,
}: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const transfer = useTransfers((transfers) => transfers[photo.file ?? '']);
  const turning = useMutation({ mutationFn: () => rework(draftId, photo, { turn: true }) });
  const moveTo = (place: number): void => {
    movePhoto(draftId, photo.id, place);
    AccessibilityInfo.announceForAccessibility(t('photoOf', { number: place + 1, total: count }));
  };
  return (
    <Sheet isTall title={t('photoOf', { number: index + 1, total: count })} onClose={onClose}>
      <View className="h-56 overflow-hidden rounded-lg bg-well">
        {address && <Photo url={address} alt="" contentFit="contain" className="flex-1" />}
      </View>
      {transfer && 'message' in transfer && <Notice tone="brand" text={transfer.message} />}
      {transfer?.state === 'failed' && (
        <Button icon="refresh" label={t('retry')} onPress={() => retryUploads(photo.file)} />
      )}
      {turning.error && <Notice tone="brand" text={failureMessage(turning.error)} />}
      <View className="flex-row justify-around rounded-lg bg-surface py-1">
        <IconButton
          icon="arrow-back"
          label={t('earlier')}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-forward"
          label={t('later')}
          disabled={index === count - 1}
          onPress={() => moveTo(index + 1)}
        />
        <IconButton
          icon="reload"
          label={t('rotate')}
          disabled={!address || turning.isPending}
          onPress={() => turning.mutate()}
        />
        <IconButton
          icon="trash-outline"
          colour="brand-ink"
          label={t('remove')}
          onPress={() => removePhoto(draftId, photo.id)}
        />
      </View>
      {index > 0 && (
        <Button
          look="secondary"
          icon="star-outline"
          label={t('makeCover')}
          onPress={() => moveTo(0)}
        />
      )}
      <ChoiceChips
        label={t('room')}
        options={PHOTO_ROOMS.map((value) => ({ value, label: PHOTO_ROOM_LABELS[value][language] }))}
        value={photo.room}
        onChange={(room) => changePhoto(draftId, photo.id, { room })}
        onClear={() => changePhoto(draftId, photo.id, { room: null })}
      />
      <Button label={t('done')} onPress={onClose} />
    </Sheet>
  );
}
