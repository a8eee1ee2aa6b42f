import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/ui';

import { useStrings } from '../../strings';

export function HostCalendarLink({ listingId }: { listingId: string }): ReactElement {
  const t = useStrings();
  return (
    <RowGroup>
      <Row
        icon="calendar-outline"
        label={t('hostCalendar')}
        detail={t('hostCalendarHint')}
        onPress={() => router.push(`/host/${listingId}`)}
      />
    </RowGroup>
  );
}
