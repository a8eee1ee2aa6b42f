import type { PropertyType } from '@kvadrat/core/catalogue';
import { LEAST_SALES, listRisingPlaces } from '@kvadrat/core/market';
import type { ReactElement } from 'react';

import { useRoute } from '@/api';
import { Loaded, Row, RowGroup, Section, Text } from '@/ui';

import { useStrings } from '../strings';
import { useWording } from '../useWording';

export function Rising({ type }: { type: PropertyType }): ReactElement {
  const t = useStrings();
  const say = useWording();
  const rising = useRoute(listRisingPlaces, { query: { type } });
  return (
    <Section title={t('rising')}>
      <Text variant="small" colour="ink-soft">
        {t('risingHint', { least: LEAST_SALES.index })}
      </Text>
      <Loaded query={rising}>
        {({ items }) =>
          items.length === 0 ? (
            <Text>{t('noRising')}</Text>
          ) : (
            <RowGroup>
              {items.map(({ location_id, name, month, price_index }) => (
                <Row
                  key={location_id}
                  label={name}
                  detail={say.indexBasis(price_index, month)}
                  value={say.change(price_index.value - 100)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}
