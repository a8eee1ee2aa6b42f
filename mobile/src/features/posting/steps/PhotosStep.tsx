import { MOST_PHOTOS } from '@kvadrat/core/listings';
import { PHOTO_MOST_BYTES } from '@kvadrat/core/media';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFileDrop } from '@/device/file-drop';
import { Button, FieldError, Icon, Notice, showFailure, Text, Touchable } from '@/ui';
import { FieldSpot } from '@/ui/FieldSpot';
import { PermissionNotice } from '@/ui/PermissionNotice';

import { addPhotos, choosePhotos, type SkippedPhoto } from '../photos/adding';
import { PhotoGrid } from '../photos/PhotoGrid';
import { PhotoSheet } from '../photos/PhotoSheet';
import { useStrings as usePhotoStrings } from '../photos/strings';
import { usePhotoAddresses } from '../photos/usePhotoAddresses';
import { useStrings } from '../strings';
import { StepCard, type StepProps } from './StepCard';

function Skipped({ photos }: { photos: SkippedPhoto[] }): ReactElement[] {
  const t = usePhotoStrings();
  return [...new Set(photos.map(({ reason }) => reason))].map((reason) => {
    const names = photos.flatMap((photo) => (photo.reason === reason ? photo.name : [])).join(', ');
    return (
      <Notice
        key={reason}
        tone="brand"
        text={t(reason, { names, most: MOST_PHOTOS, megabytes: PHOTO_MOST_BYTES / 2 ** 20 })}
      />
    );
  });
}

export function PhotosStep({
  draft: {
    id,
    answers: { photos },
  },
  errors,
}: StepProps): ReactElement {
  const question = useStrings()('askPhotos');
  const t = usePhotoStrings();
  const addresses = usePhotoAddresses(photos);
  const [lastPick, setLastPick] = useState<SkippedPhoto[] | 'denied'>([]);
  const [openId, setOpenId] = useState<string | null>(null);
  const follow = (picking: Promise<typeof lastPick>): void =>
    void picking.then(setLastPick, showFailure);
  const isHovering = useFileDrop((dropped) => follow(addPhotos(id, dropped)));
  const openIndex = photos.findIndex((photo) => photo.id === openId);
  const open = photos[openIndex];

  return (
    <StepCard
      question={question}
      advice={
        photos.length > 0 ? t('arrange', { number: photos.length, most: MOST_PHOTOS }) : t('advice')
      }
    >
      {lastPick === 'denied' ? (
        <PermissionNotice text={t('denied')} />
      ) : (
        <Skipped photos={lastPick} />
      )}
      {photos.length > 0 && (
        <PhotoGrid draftId={id} photos={photos} addresses={addresses} onOpen={setOpenId} />
      )}
      {photos.length < MOST_PHOTOS && (
        <FieldSpot name="photos">
          <View className="gap-3">
            <Touchable
              onPress={() => follow(choosePhotos(id, 'library'))}
              className={`items-center justify-center gap-2 rounded-lg border-[1.5px] border-dashed p-3 ${photos.length > 0 ? 'min-h-12 flex-row' : 'min-h-44'} ${isHovering ? 'border-action bg-action-tint' : 'border-line-strong'}`}
            >
              <Icon name="images-outline" size={photos.length > 0 ? 20 : 36} colour="action-ink" />
              <Text variant="strong" colour="action-ink">
                {t(isHovering ? 'dropHere' : 'add')}
              </Text>
            </Touchable>
            <FieldError label={t('photos')} error={errors.photos} />
            <Button
              look="secondary"
              icon="camera-outline"
              label={t('take')}
              onPress={() => follow(choosePhotos(id, 'camera'))}
            />
          </View>
        </FieldSpot>
      )}
      {open && (
        <PhotoSheet
          draftId={id}
          photo={open}
          address={addresses[openIndex]}
          index={openIndex}
          count={photos.length}
          onClose={() => setOpenId(null)}
        />
      )}
    </StepCard>
  );
}
