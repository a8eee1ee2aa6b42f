import {
  ATTRIBUTES,
  formatFact,
  GROUP_LABELS,
  joinFacts,
  TYPE_LABELS,
  type Attribute,
  type FactValue,
} from '@kvadrat/core/catalogue';
import { formatArea, formatNumber } from '@kvadrat/core/local';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Card, Icon, Row, RowGroup, Text } from '@/ui';

import { keyFacts } from '../../keyFacts';
import type { ShownListing } from '../../shown';
import { useStrings } from '../../strings';

export function FactStrip({ listing }: { listing: ShownListing }): ReactElement {
  return (
    <Card className="flex-row py-4">
      {keyFacts(listing, useLanguage()).map(({ icon, text }, index) => (
        <View
          key={text}
          className={`grow basis-auto shrink items-center gap-1.5 px-2 ${index > 0 ? 'border-l border-line' : ''}`}
        >
          <Icon name={icon} colour="ink-faint" />
          <Text variant="label" className="text-center">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** Every known fact, in a table for each of the catalogue's groups. */
export function FactTables({ listing }: { listing: ShownListing }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const facts = joinFacts(listing);
  // "Dvosoban" and its kin are said of flats only.
  const worded = (attribute: Attribute, value: FactValue): string =>
    attribute.key === 'rooms' && listing.type !== 'flat'
      ? formatNumber(Number(value), language)
      : formatFact(attribute, value, language);

  return (
    <View className="gap-4">
      {Object.entries(GROUP_LABELS).map(([group, title]) => {
        const rows = ATTRIBUTES.flatMap((attribute) => {
          const value = facts[attribute.key];
          return attribute.group === group && value !== undefined
            ? { label: attribute.label[language], value: worded(attribute, value) }
            : [];
        });
        if (group === 'essentials')
          rows.unshift(
            { label: t('type'), value: TYPE_LABELS[listing.type][language] },
            { label: t('area'), value: formatArea(listing.area_m2, language) },
          );
        return (
          rows.length > 0 && (
            <RowGroup key={group} title={group === 'essentials' ? undefined : title[language]}>
              {rows.map((row) => (
                <Row key={row.label} {...row} />
              ))}
            </RowGroup>
          )
        );
      })}
    </View>
  );
}
