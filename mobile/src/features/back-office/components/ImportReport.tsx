import { formatNumber } from '@kvadrat/core/local';
import {
  downloadRegisterReport,
  getRegisterImportSummary,
  listRegisterExclusions,
  listRegisterImports,
  undoRegisterImport,
  type ImportSummary,
} from '@kvadrat/core/register';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { call, refresh, useOnline, usePagedRoute } from '@/api';
import { saveFromServer } from '@/device/files';
import { useLanguage } from '@/i18n';
import { Button, Card, Notice, PagedList, Row, RowGroup, Sheet, showFailure, Text } from '@/ui';

import { SLOW_CALL } from '../patience';
import { useStrings } from '../strings';
import { ExclusionCard } from './ExclusionCard';
import { ImportHeading } from './ImportHeading';
import { UnreadNotices } from './UnreadNotices';

function Counts({ summary }: { summary: ImportSummary }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const counts = { ...summary, excluded: summary.excluded_count };
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {(['imported', 'excluded', 'corrected', 'unchanged'] as const).map((key) => (
        <View key={key} accessible className="w-1/2">
          <Text variant="small" colour="ink-soft">
            {t(key)}
          </Text>
          <Text variant="headline">{formatNumber(counts[key], language)}</Text>
        </View>
      ))}
    </View>
  );
}

export function ImportReport({ summary }: { summary: ImportSummary }): ReactElement {
  const t = useStrings();
  const isOnline = useOnline();
  const { id, is_undone } = summary;
  const exclusions = usePagedRoute(listRegisterExclusions, { params: { id }, query: {} });
  const [isConfirming, setConfirming] = useState(false);
  const undoing = useMutation({
    mutationFn: () => call(undoRegisterImport, { params: { id } }, SLOW_CALL),
    onSuccess: () => refresh(getRegisterImportSummary, listRegisterExclusions, listRegisterImports),
    onError: showFailure,
    onSettled: () => setConfirming(false),
  });
  const download = (): void =>
    void saveFromServer(downloadRegisterReport.path.replace(':id', id), t('reportFile')).catch(
      showFailure,
    );

  return (
    <>
      <PagedList
        query={exclusions}
        renderItem={(exclusion) => <ExclusionCard exclusion={exclusion} />}
        empty={<Text colour="ink-soft">{t('noneExcluded')}</Text>}
        header={
          <View className="gap-4 pb-3 pt-2">
            <Card>
              <ImportHeading summary={summary} />
              <Counts summary={summary} />
            </Card>
            {is_undone && <Notice text={t('undoneHint')} />}
            <UnreadNotices unread={summary.unread} />
            <RowGroup>
              <Row icon="download-outline" label={t('download')} onPress={download} />
              {!is_undone && (
                <Row
                  isDestructive
                  icon="arrow-undo-outline"
                  label={t('undo')}
                  onPress={() => setConfirming(true)}
                />
              )}
            </RowGroup>
            <Text role="heading" variant="heading">
              {t('excludedRows')}
            </Text>
          </View>
        }
      />
      {isConfirming && (
        <Sheet title={t('undoQuestion')} onClose={() => setConfirming(false)}>
          <Text colour="ink-soft">{t('undoHint')}</Text>
          <Button
            look="brand"
            label={t('confirmUndo')}
            disabled={!isOnline}
            isBusy={undoing.isPending}
            onPress={undoing.mutate}
          />
        </Sheet>
      )}
    </>
  );
}
