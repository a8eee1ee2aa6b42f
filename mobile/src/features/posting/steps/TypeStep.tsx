import {
  DEAL_LABELS,
  DEALS,
  PROPERTY_TYPES,
  TYPE_LABELS,
  type PropertyType,
} from '@kvadrat/core/catalogue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { ChoiceChips, Icon, RowGroup, Text, Touchable, type IconName } from '@/ui';

import { DraftRow, useUnfinishedDrafts } from '../components/DraftList';
import { holdsWork } from '../drafts/draft';
import { useStrings } from '../strings';
import { StepCard, type StepProps } from './StepCard';

const ICONS: Record<PropertyType, IconName> = {
  flat: 'business-outline',
  house: 'home-outline',
  commercial: 'storefront-outline',
  land: 'leaf-outline',
};
const MOST_DRAFTS_OFFERED = 2;

export function TypeStep({ draft, onAnswer }: StepProps): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const unfinished = useUnfinishedDrafts().slice(0, MOST_DRAFTS_OFFERED);
  const isFresh = !draft.published && !holdsWork(draft);
  return (
    <>
      {isFresh && unfinished.length > 0 && (
        <RowGroup title={t('unfinished')}>
          {unfinished.map((other) => (
            <DraftRow key={other.id} draft={other} onOpen={(href) => router.replace(href)} />
          ))}
        </RowGroup>
      )}
      <StepCard question={t('askType')} advice={draft.published ? undefined : t('isFree')}>
        <View role="radiogroup" aria-label={t('propertyType')} className="flex-row flex-wrap gap-2">
          {PROPERTY_TYPES.map((type) => {
            const isChosen = type === draft.answers.type;
            const ink = isChosen ? 'action-ink' : 'ink-soft';
            return (
              <Touchable
                key={type}
                role="radio"
                aria-checked={isChosen}
                onPress={() => onAnswer({ type })}
                className={`min-h-24 grow basis-2/5 items-center justify-center gap-2 rounded-lg border-[1.5px] p-2 ${isChosen ? 'border-action bg-action-tint' : 'border-line'}`}
              >
                <Icon name={ICONS[type]} size={28} colour={ink} />
                <Text variant="label" colour={ink} className="text-center">
                  {TYPE_LABELS[type][language]}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <ChoiceChips
          label={t('deal')}
          options={DEALS.map((value) => ({ value, label: DEAL_LABELS[value][language] }))}
          value={draft.answers.deal}
          onChange={(deal) => onAnswer({ deal })}
        />
      </StepCard>
    </>
  );
}
