import { PHOTO_ROOM_LABELS } from '@kvadrat/core/listings';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useLanguage } from '@/i18n';
import { usePalette } from '@/theme';
import { Badge, Icon, Photo, Touchable } from '@/ui';

import { ProgressBar } from '../components/ProgressBar';
import type { DraftPhoto } from '../drafts/draft';
import { useStrings } from './strings';
import { useTransfers } from './uploads';

interface Props {
  photo: DraftPhoto;
  address: string | undefined;
  index: number;
  looksRepeated: boolean;
  onPress: () => void;
}

export function PhotoTile({ photo, address, index, looksRepeated, onPress }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const palette = usePalette();
  const transfer = useTransfers((transfers) => transfers[photo.file ?? '']);
  const state = photo.url ? 'uploaded' : (transfer?.state ?? 'waiting');
  const isStuck = state === 'failed' || state === 'refused';
  const room = photo.room && PHOTO_ROOM_LABELS[photo.room][language];
  const said = [
    t('photo', { number: index + 1 }),
    index === 0 && t('cover'),
    room,
    looksRepeated && t('looksRepeated'),
    t(state),
  ];
  return (
    <Touchable
      aria-label={said.filter(Boolean).join(', ')}
      onPress={onPress}
      className="aspect-square items-center justify-center overflow-hidden rounded-md bg-well"
    >
      {address ? (
        <Photo url={address} alt="" size="small" className="absolute inset-0" />
      ) : (
        !isStuck && <ActivityIndicator aria-hidden color={palette['ink-faint']} />
      )}
      {isStuck && (
        <View className="absolute inset-0 items-center justify-center rounded-md border-2 border-brand bg-veil">
          <Icon name={state === 'failed' ? 'refresh' : 'alert-circle'} size={28} colour="on-fill" />
        </View>
      )}
      <View aria-hidden className="absolute inset-x-1 bottom-1 gap-1">
        {looksRepeated && <Badge tone="caution" label={t('looksRepeated')} />}
        {index === 0 ? (
          <Badge tone="action" label={t('cover')} />
        ) : (
          room && <Badge tone="photo" label={room} />
        )}
        {!photo.url && !isStuck && (
          <ProgressBar
            label={t(state)}
            share={transfer?.state === 'sending' ? transfer.share : 0}
          />
        )}
      </View>
    </Touchable>
  );
}
