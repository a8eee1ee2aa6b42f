import type { ReactElement } from 'react';

import { useLanguage } from '@/i18n';
import { Row, RowGroup, Section } from '@/ui';

import { useStrings } from '../strings';
import { useMenu } from '../useMenu';

export function Menu(): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { items, open } = useMenu();
  return (
    <Section title={t('menu')}>
      <RowGroup>
        {items.map((item) => (
          <Row
            key={item.key}
            icon={item.icon}
            label={item.label[language]}
            onPress={() => open(item)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
