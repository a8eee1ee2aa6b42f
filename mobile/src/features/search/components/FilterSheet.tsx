import { fieldProblems, inLanguage } from '@kvadrat/core/api';
import { DEAL_LABELS, DEALS, PROPERTY_TYPES, TYPE_LABELS } from '@kvadrat/core/catalogue';
import { formatNumber } from '@kvadrat/core/local';
import {
  FILTER_ATTRIBUTES,
  searchFilters,
  searchListings,
  searchSoldPrices,
  type SearchFilters,
} from '@kvadrat/core/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRoute } from '@/api';
import { useLanguage } from '@/i18n';
import { useDebounced } from '@/lib';
import { Button, ChoiceChips, RowGroup, Sheet } from '@/ui';

import { fits, RANGES, sheetKeys, withChanges, without, type Filtering } from '../filters';
import { useStrings } from '../strings';
import { FilterGroup, Range } from './FilterFields';

function useLiveCount(draft: SearchFilters): number | undefined {
  const query = useDebounced(draft);
  const route = query.status === 'sold' ? searchSoldPrices : searchListings;
  const enabled = searchFilters.safeParse(query).success;
  const { data, isPaused } = useRoute(route, { query }, { enabled, isPassing: true });
  return enabled && !isPaused ? data?.total : undefined;
}

/** Edits a draft of the filters, which is applied once. */
export function FilterSheet({
  filters,
  onChange,
  onClose,
}: Filtering & { onClose: () => void }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const [draft, setDraft] = useState(filters);
  const total = useLiveCount(draft);
  const { error } = searchFilters.safeParse(draft, inLanguage(language));
  const edit = (changes: SearchFilters): void => setDraft((held) => withChanges(held, changes));
  const editing = { filters: draft, onChange: edit, errors: error ? fieldProblems(error) : {} };
  const offered = FILTER_ATTRIBUTES.filter((attribute) => fits(attribute, draft));
  const actions = (
    <View className="-mx-4 flex-row gap-3 bg-page px-4 py-3 web:sticky web:bottom-0">
      <Button look="secondary" label={t('clear')} onPress={() => edit(without(sheetKeys(draft)))} />
      <Button
        className="flex-1"
        label={
          total === undefined ? t('show') : t('showCount', { total: formatNumber(total, language) })
        }
        disabled={Boolean(error)}
        onPress={() => {
          onClose();
          onChange({ ...without(Object.keys(filters)), ...draft });
        }}
      />
    </View>
  );
  return (
    <Sheet isTall title={t('filters')} onClose={onClose}>
      {draft.status !== 'sold' && (
        <ChoiceChips
          label={t('deal')}
          options={DEALS.map((value) => ({ value, label: DEAL_LABELS[value][language] }))}
          value={draft.deal}
          onChange={(deal) => edit({ deal })}
          onClear={() => edit({ deal: undefined })}
        />
      )}
      <ChoiceChips
        label={t('type')}
        options={PROPERTY_TYPES.map((value) => ({ value, label: TYPE_LABELS[value][language] }))}
        value={draft.type}
        onChange={(type) => edit({ type })}
        onClear={() => edit({ type: undefined })}
      />
      {RANGES.map(({ key, unit }) => (
        <Range key={key} name={key} label={t(key)} unit={unit} {...editing} />
      ))}
      <RowGroup>
        {[...new Set(offered.map(({ group }) => group))].map((group) => (
          <FilterGroup
            key={group}
            group={group}
            attributes={offered.filter((attribute) => attribute.group === group)}
            {...editing}
          />
        ))}
      </RowGroup>
      {actions}
    </Sheet>
  );
}
