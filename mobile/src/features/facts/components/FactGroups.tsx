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
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Badge, Chip, Icon, RowGroup, Text, Touchable } from '@/ui';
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
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && attributes.some(({ key }) => errors[key])) setOpen(true);
  const known = knownFacts(facts);
  const filled = attributes.filter(({ key }) => key in known && known[key] !== false).length;
  const ticks = attributes.filter(({ kind }) => kind === 'boolean');
  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-3"
      >
        <Text variant="strong" className="flex-1">
          {GROUP_LABELS[group][language]}
        </Text>
        <View>{filled > 0 && <Badge tone="action" label={t('filled', { number: filled })} />}</View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour="ink-faint" />
      </Touchable>
      {isOpen && (
        <View className="gap-4 px-4 pb-4">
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
        </View>
      )}
    </View>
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
