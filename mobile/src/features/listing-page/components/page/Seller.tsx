import type { ListingDetail } from '@kvadrat/core/listings';
import { useState, type ReactElement } from 'react';

import { asMember } from '@/auth';
import { dayText } from '@/features/listings';
import { useLanguage } from '@/i18n';
import { Row, RowGroup } from '@/ui';

import { useStrings } from '../../strings';
import { ReportSheet } from './ReportSheet';

export function Seller({ listing: { id, seller, own } }: { listing: ListingDetail }): ReactElement {
  const t = useStrings();
  const day = dayText(seller.member_since, useLanguage());
  const [isReporting, setReporting] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="person-circle-outline"
          label={seller.display_name || t('member')}
          detail={t('since', { day })}
        />
        {!own && (
          <Row
            icon="flag-outline"
            label={t('report')}
            onPress={() => asMember(() => setReporting(true))}
          />
        )}
      </RowGroup>
      {isReporting && <ReportSheet id={id} onClose={() => setReporting(false)} />}
    </>
  );
}
