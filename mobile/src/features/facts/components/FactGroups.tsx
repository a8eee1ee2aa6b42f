import {
  attributesFor,
  GROUP_LABELS,
  knownFacts,
  type Attribute,
  type AttributeGroup,
  type Deal,
  type FactValue,
  type PropertyType,
} from '@kvadrat/core/catalogue';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Chip, Fold, RowGroup } from '@/ui';
import { FieldSpot } from '@/ui/FieldSpot';

import { useStrings } from '../strings';
import { FactField } from './FactField';

interface Editing {
  type: PropertyType;
  facts: Record<string, FactValue | null | undefined>;
  onChange: (key: string, value: FactValue | null) => void;
  onBlur?: (key: string) => void;
  /** By attribute key. A group with a problem unfolds. */
  errors?: Record<string, string | undefined>;
}

interface GroupProps extends Editing {
  group: AttributeGroup;
  attributes: Attribute[];
}

function Group({
  group,
  attributes,
  type,
  facts,
  onChange,
  onBlur,
  errors = {},
}: GroupProps): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const known = knownFacts(facts);
  const filled = attributes.filter(({ key }) => key in known && known[key] !== false).length;
  const ticks = attributes.filter(({ kind }) => kind === 'boolean');
  return (
    <Fold
      title={GROUP_LABELS[group][language]}
      badge={filled > 0 ? t('filled', { number: filled }) : undefined}
      hasProblem={attributes.some(({ key }) => errors[key])}
    >
      <View className="flex-row flex-wrap gap-2">
        {ticks.map(({ key, label }) => (
          <Chip
            key={key}
            role="checkbox"
            label={label[language]}
            icon={facts[key] ? 'checkmark' : 'add'}
            isSelected={facts[key] === true}
            onPress={() => onChange(key, facts[key] ? null : true)}
          />
        ))}
      </View>
      {attributes
        .filter((attribute) => !ticks.includes(attribute))
        .map((attribute) => (
          <FieldSpot key={attribute.key} name={attribute.key}>
            <FactField
              attribute={attribute}
              type={type}
              value={facts[attribute.key]}
              error={errors[attribute.key]}
              onChange={(value) => onChange(attribute.key, value)}
              onBlur={() => onBlur?.(attribute.key)}
            />
          </FieldSpot>
        ))}
    </Fold>
  );
}

interface Props extends Editing {
  deal: Deal;
  /** Which facts to ask for. By default all but the essentials, which a form shows unfolded. */
  offers?: (attribute: Attribute) => boolean;
}

/** The facts that apply to a type and deal, in folded groups. */
export function FactGroups({
  deal,
  offers = ({ group }) => group !== 'essentials',
  ...editing
}: Props): ReactElement {
  const offered = attributesFor(editing.type, deal).filter(offers);
  return (
    <RowGroup>
      {[...new Set(offered.map(({ group }) => group))].map((group) => (
        <Group
          key={group}
          {...editing}
          group={group}
          attributes={offered.filter((attribute) => attribute.group === group)}
        />
      ))}
    </RowGroup>
  );
}
