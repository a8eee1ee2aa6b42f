import { DEAL_LABELS, DEALS, PROPERTY_TYPES, TYPE_LABELS } from '@kvadrat/core/catalogue';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useLanguage } from '@/i18n';
import { Chip } from '@/ui';

import { sheetKeys, type Filtering } from '../filters';
import { useStrings } from '../strings';
import { useChosenPlace } from '../useChosenPlace';
import { FilterSheet } from './FilterSheet';
import { PlaceSheet } from './PlaceSheet';

const PILLS = [
  ...DEALS.map((value) => ({ key: 'deal', value, label: DEAL_LABELS[value] })),
  ...PROPERTY_TYPES.map((value) => ({ key: 'type', value, label: TYPE_LABELS[value] })),
];

export function QuickFilters({ filters, onChange }: Filtering): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const place = useChosenPlace(filters);
  const [sheet, setSheet] = useState<'filters' | 'place' | null>(null);
  const close = (): void => setSheet(null);
  const chosen = sheetKeys(filters).length;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <Chip
          icon="options-outline"
          label={chosen ? `${t('filters')} (${chosen})` : t('filters')}
          isSelected={chosen > 0}
          onPress={() => setSheet('filters')}
        />
        <Chip
          icon="location-outline"
          label={place?.name ?? t('place')}
          isSelected={Boolean(filters.location_id)}
          onPress={() => setSheet('place')}
        />
        {filters.bbox ? (
          <Chip
            role="checkbox"
            icon="close"
            label={t('mapArea')}
            isSelected
            onPress={() => onChange({ bbox: undefined })}
          />
        ) : null}
        {PILLS.filter(({ key }) => key !== 'deal' || filters.status !== 'sold').map(
          ({ key, value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label[language]}
              isSelected={filters[key] === value}
              onPress={() => onChange({ [key]: filters[key] === value ? undefined : value })}
            />
          ),
        )}
      </ScrollView>
      {sheet === 'filters' && <FilterSheet filters={filters} onChange={onChange} onClose={close} />}
      {sheet === 'place' && (
        <PlaceSheet
          onClose={close}
          onChoose={(location_id) => {
            close();
            onChange({ location_id, bbox: undefined });
          }}
        />
      )}
    </>
  );
}
