import { formatKm } from '@kvadrat/core/local';
import {
  mapRegisterColumn,
  mapRegisterPlace,
  SALE_FIELDS,
  type ImportPreview,
} from '@kvadrat/core/register';
import { useState, type ReactElement } from 'react';

import { call } from '@/api';
import { PlaceSearch } from '@/features/places';
import { useLanguage } from '@/i18n';
import { Notice, Row, RowGroup, Sheet, showFailure } from '@/ui';

import { useStrings } from '../strings';
import { describeSale } from '../wording';
import { FieldSheet } from './FieldSheet';
import { UnreadNotices } from './UnreadNotices';

export function FilePreview({
  preview,
  onRemapped,
}: {
  preview: ImportPreview;
  onRemapped: () => void;
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const [{ header, name }, setAsking] = useState<{ header?: string; name?: string }>({});
  const close = (): void => setAsking({});
  const remember = (saving: Promise<unknown>): void => {
    close();
    saving.then(onRemapped, showFailure);
  };
  return (
    <>
      {preview.problem && (
        <Notice tone="brand" icon="alert-circle-outline" text={preview.problem} />
      )}
      <UnreadNotices unread={preview.unread} />
      {preview.unknown_places.length > 0 && (
        <RowGroup title={t('unknownPlaces')}>
          {preview.unknown_places.map(({ name, count }) => (
            <Row
              key={name}
              icon="location-outline"
              label={name}
              detail={t('placeRows', { rows: count })}
              onPress={() => setAsking({ name })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title={t('columns')}>
        {preview.columns.map(({ header, field, example }, index) => (
          <Row
            key={index}
            label={header}
            detail={example}
            value={SALE_FIELDS.get(field ?? '')?.label[language] ?? t('notStored')}
            onPress={() => setAsking({ header })}
          />
        ))}
      </RowGroup>
      {preview.sales.length > 0 && (
        <RowGroup title={t('firstSales')}>
          {preview.sales.map((sale) => (
            <Row
              key={sale.row}
              label={formatKm(sale.price_bam, language)}
              detail={
                describeSale(sale, language) + (sale.is_approximate ? ` · ${t('approximate')}` : '')
              }
              value={t('row', { row: sale.row })}
            />
          ))}
        </RowGroup>
      )}
      {header && (
        <FieldSheet
          header={header}
          onClose={close}
          onChoose={(field) => remember(call(mapRegisterColumn, { body: { header, field } }))}
        />
      )}
      {name && (
        <Sheet isTall title={name} onClose={close}>
          <Notice text={t('remembered')} />
          <PlaceSearch
            onChoose={({ id }) =>
              remember(call(mapRegisterPlace, { body: { name, location_id: id } }))
            }
          />
        </Sheet>
      )}
    </>
  );
}
