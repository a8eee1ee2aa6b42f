import { formatNumber } from '@kvadrat/core/local';
import {
  listRegisterImports,
  previewRegisterImport,
  REGISTER_MOST_BYTES,
  startRegisterImport,
} from '@kvadrat/core/register';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { call, refresh, useOnline } from '@/api';
import { pickDocument, type PickedDocument } from '@/device/files';
import { useLanguage } from '@/i18n';
import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  ErrorState,
  Row,
  ScrollBody,
  showFailure,
  showToast,
  Skeleton,
} from '@/ui';

import { SLOW_CALL } from '../patience';
import { useStrings } from '../strings';
import { FilePreview } from './FilePreview';
import { OperatorScreen } from './OperatorScreen';

export function NewImportScreen(): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const isOnline = useOnline();
  // Not a query: its examples may hold names, which must not be cached on the device.
  const reading = useMutation({
    mutationFn: (file: PickedDocument) => call(previewRegisterImport, {}, { file, ...SLOW_CALL }),
  });
  const starting = useMutation({
    mutationFn: (file: PickedDocument) => call(startRegisterImport, {}, { file, ...SLOW_CALL }),
    onError: showFailure,
    onSuccess({ id }) {
      void refresh(listRegisterImports);
      router.replace(`/back-office/imports/${id}`);
    },
  });
  const { variables: file, data: preview } = reading;

  async function choose(): Promise<void> {
    const picked = await pickDocument();
    if (!picked) return;
    if ((picked.size ?? 0) > REGISTER_MOST_BYTES)
      showToast(t('tooLarge', { most: REGISTER_MOST_BYTES / 2 ** 20 }), 'error');
    else reading.mutate(picked);
  }

  const counts =
    preview?.problem === null
      ? t('rowCounts', {
          rows: formatNumber(preview.row_count, language),
          faulty: formatNumber(preview.faulty_count, language),
        })
      : undefined;
  return (
    <OperatorScreen title={t('newImport')}>
      <ScrollBody>
        {file ? (
          <>
            <Card className="">
              <Row
                icon="document-text-outline"
                label={file.name}
                detail={reading.isPending ? t('reading') : counts}
              />
            </Card>
            {reading.isPending && <Skeleton className="h-64" />}
            {reading.error && (
              <ErrorState error={reading.error} onRetry={() => reading.mutate(file)} />
            )}
            {preview && <FilePreview preview={preview} onRemapped={() => reading.mutate(file)} />}
          </>
        ) : (
          <EmptyState icon="document-text-outline" title={t('fileTitle')} hint={t('fileHint')} />
        )}
      </ScrollBody>
      <ActionBar>
        <Button
          className="flex-1"
          look={file ? 'secondary' : 'primary'}
          label={t(file ? 'otherFile' : 'chooseFile')}
          disabled={!isOnline}
          onPress={() => void choose().catch(showFailure)}
        />
        {file && (
          <Button
            className="flex-1"
            label={t('start')}
            disabled={!isOnline || preview?.problem !== null}
            isBusy={starting.isPending}
            onPress={() => starting.mutate(file)}
          />
        )}
      </ActionBar>
    </OperatorScreen>
  );
}
