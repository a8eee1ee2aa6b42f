import {
  formatArea,
  formatDay,
  formatDistance,
  formatKm,
  formatKmPerM2,
  formatNumber,
} from '@kvadrat/core/local';
import type { Valuation } from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';

import { useLanguage } from '@/i18n';
import { Badge, Card, Notice, Row, RowGroup, Text } from '@/ui';

import { useStrings } from '../strings';

export function ValuationResult({ valuation }: { valuation: Valuation }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  if (valuation.status !== 'ok') return <Notice text={t('notEnough')} />;
  return (
    <>
      <Card className="gap-1 p-4">
        <Text role="heading" variant="small" colour="ink-soft">
          {t('estimate')}
        </Text>
        <Text variant="title">{formatKm(valuation.total, language)}</Text>
        <Text>{formatKmPerM2(valuation.per_m2, language)}</Text>
        <Text colour="ink-soft">{`${t('range')}: ${formatNumber(valuation.low, language)} – ${formatKmPerM2(valuation.high, language)}`}</Text>
        <Badge tone="action" label={t(valuation.confidence)} />
        {valuation.uses_sample_data && <Badge tone="caution" label={t('sample')} />}
      </Card>
      <RowGroup title={t('comparables')}>
        {valuation.comparables.map((sale) => (
          <Row
            key={sale.id}
            label={`${formatArea(sale.area_m2, language)} · ${formatKm(sale.price_bam, language)}`}
            detail={`${formatDistance(sale.distance_m, language)} · ${formatDay(sale.sale_date, language)}`}
            value={formatKmPerM2(sale.per_m2, language)}
          />
        ))}
      </RowGroup>
    </>
  );
}
