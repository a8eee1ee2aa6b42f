import { area, type PropertyType } from '@kvadrat/core/catalogue';
import { formatArea } from '@kvadrat/core/local';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { ChoiceChips, NumberField } from '@/ui';

import { useStrings } from '../strings';

const M2_PER_DUNUM = 1000;

interface Props {
  type: PropertyType;
  /** In m², whichever unit it is typed in. */
  value: number | null | undefined;
  onChange: (m2: number | null) => void;
  onBlur?: () => void;
  error?: string;
}

const scaled = (figure: number | null, by: number): number | null =>
  figure === null ? null : Number((figure * by).toPrecision(12));

export function AreaField({ type, value = null, onChange, ...field }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const [landUnit, setLandUnit] = useState(1);
  const isLand = type === 'land';
  const unit = isLand ? landUnit : 1;
  const figure = scaled(value, 1 / unit);
  return (
    <View className="gap-3">
      {isLand && (
        <ChoiceChips
          label={t('unit')}
          options={[
            { value: 1, label: 'm²' },
            { value: M2_PER_DUNUM, label: t('inDunums') },
          ]}
          value={unit}
          onChange={(chosen) => {
            setLandUnit(chosen);
            // Whoever types 2 and then picks dunums means two dunums; 2.500 m² is only converted.
            const meant = area.safeParse(scaled(figure, chosen));
            if (meant.success) onChange(meant.data);
          }}
        />
      )}
      <NumberField
        {...field}
        label={t(isLand ? 'landArea' : 'area')}
        unit={unit === 1 ? 'm²' : t('dunums')}
        hint={value ? `= ${formatArea(value, language)}` : undefined}
        value={figure}
        onChange={(typed) => onChange(scaled(typed, unit))}
      />
    </View>
  );
}
