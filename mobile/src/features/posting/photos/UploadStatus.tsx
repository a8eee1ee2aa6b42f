import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOnline } from '@/api';
import { Button, Text } from '@/ui';

import { ProgressBar } from '../components/ProgressBar';
import type { DraftPhoto } from '../drafts/draft';
import { progressOf } from './progress';
import { useStrings } from './strings';
import { retryUploads, useTransfers } from './uploads';

/** A strip above the form's buttons, for as long as any photo has not arrived. */
export function UploadStatus({ photos }: { photos: DraftPhoto[] }): ReactElement | null {
  const t = useStrings();
  const isOnline = useOnline();
  const { total, uploaded, failed, refused, share } = progressOf(photos, useTransfers());
  if (uploaded === total) return null;
  return (
    <View className="gap-1.5 px-4 py-2">
      {refused > 0 && (
        <Text role="alert" variant="small" colour="brand-ink">
          {t('someRefused', { count: refused })}
        </Text>
      )}
      {failed > 0 && isOnline && (
        <View className="flex-row items-center">
          <Text role="alert" variant="small" colour="brand-ink" className="flex-1">
            {t('someFailed', { count: failed })}
          </Text>
          <Button look="quiet" className="-mr-4" label={t('retry')} onPress={retryUploads} />
        </View>
      )}
      <Text variant="caption" colour="ink-soft">
        {t(isOnline ? 'progress' : 'paused', { uploaded, total })}
      </Text>
      <ProgressBar label={t('sending')} share={share} />
    </View>
  );
}
