import { TYPE_LABELS } from '@kvadrat/core/catalogue';
import { formatDay, formatDecimals, formatNumber } from '@kvadrat/core/local';
import {
  CONFIDENCE_LABELS,
  formatPercent,
  formatSaleCount,
  getAccuracy,
  LEAST_TESTED,
  type Accuracy,
  type BacktestGroup,
  type BacktestReport,
} from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';

import { useRoute } from '@/api';
import { useLanguage } from '@/i18n';
import {
  Card,
  EmptyState,
  Header,
  Loaded,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
} from '@/ui';

import { useStrings } from '../strings';
import { ResultSkeleton } from './ValuationResult';

const UNKNOWN = '–';

function Groups({
  title,
  groups,
}: {
  title: string;
  groups: (BacktestGroup & { label: string })[];
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  return (
    <RowGroup title={title}>
      {groups.map(({ label, valued, mdape_pct, range_hit_pct }) => {
        const isMeasured = valued >= LEAST_TESTED;
        const values = {
          sales: formatSaleCount(valued, language),
          hit: formatPercent(range_hit_pct, language, 0),
        };
        return (
          <Row
            key={label}
            label={label}
            detail={t(isMeasured ? 'groupDetail' : 'tooFewInGroup', values)}
            value={isMeasured ? formatPercent(mdape_pct, language) : UNKNOWN}
          />
        );
      })}
    </RowGroup>
  );
}

function Report({ report }: { report: BacktestReport }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const percent = (value: number | null, decimals = 0): string =>
    value === null ? UNKNOWN : formatPercent(value, language, decimals);
  const figure = (value: number | null, decimals: number): string =>
    value === null ? UNKNOWN : formatDecimals(value, language, decimals);
  return (
    <>
      <Card accessible className="p-4">
        <Text variant="small" colour="ink-soft">
          {t('typicalError')}
        </Text>
        <Text variant="display">{percent(report.mdape_pct, 1)}</Text>
        <Text variant="small" colour="ink-soft">
          {t('typicalErrorHint', { plain: percent(report.plain_median.mdape_pct, 1) })}
        </Text>
      </Card>
      <RowGroup>
        <Row label={t('within10')} value={percent(report.within_10_pct)} />
        <Row label={t('within20')} value={percent(report.within_20_pct)} />
        <Row label={t('rangeHit')} value={percent(report.range_hit_pct)} />
        <Row label={t('coverage')} value={percent(report.coverage_pct)} />
        <Row label={t('testedSales')} value={figure(report.tested, 0)} />
      </RowGroup>
      <Groups
        title={t('byConfidence')}
        groups={report.by_confidence.map((group) => ({
          ...group,
          label: CONFIDENCE_LABELS[group.confidence][language],
        }))}
      />
      <Groups
        title={t('byType')}
        groups={report.by_type.map((group) => ({
          ...group,
          label: TYPE_LABELS[group.type][language],
        }))}
      />
      <Groups
        title={t('byPool')}
        groups={report.by_pool_size.map((group) => ({
          ...group,
          label: group.pool_size.replace('-', '–'),
        }))}
      />
      <RowGroup title={t('forValuers')}>
        <Row label={t('cod')} detail={t('codHint')} value={figure(report.cod, 1)} />
        <Row label={t('prd')} detail={t('prdHint')} value={figure(report.prd, 2)} />
      </RowGroup>
    </>
  );
}

function Measurement({ accuracy }: { accuracy: Accuracy }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { report, sale_count, register_date, fitted_on, uses_sample_data } = accuracy;
  return (
    <>
      {uses_sample_data && <Notice tone="caution" icon="flask-outline" text={t('sample')} />}
      {report ? (
        <Report report={report} />
      ) : (
        <EmptyState
          icon="speedometer-outline"
          title={t('notMeasured')}
          hint={t('notMeasuredHint')}
        />
      )}
      <RowGroup title={t('register')}>
        <Row label={t('usableSales')} value={formatNumber(sale_count, language)} />
        <Row
          label={t('newestSale')}
          value={register_date ? formatDay(register_date, language) : UNKNOWN}
        />
        {report && <Row label={t('measuredOn')} value={formatDay(fitted_on, language)} />}
      </RowGroup>
    </>
  );
}

export function AccuracyScreen(): ReactElement {
  const t = useStrings();
  const query = useRoute(getAccuracy, {});
  return (
    <Screen>
      <Header title={t('accuracy')} />
      <ScrollBody tabIndex={0}>
        <Text variant="small" colour="ink-soft">
          {t('accuracyMethod')}
        </Text>
        <Loaded query={query} skeleton={<ResultSkeleton />}>
          {(accuracy) => <Measurement accuracy={accuracy} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
