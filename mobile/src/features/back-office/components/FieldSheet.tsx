import { fold } from '@kvadrat/core/local';
import { SALE_FIELDS } from '@kvadrat/core/register';
import { useState, type ReactElement } from 'react';

import { useLanguage } from '@/i18n';
import { Field, Row, RowGroup, Sheet } from '@/ui';

import { useStrings } from '../strings';

interface Props {
  header: string;
  onChoose: (field: string | null) => void;
  onClose: () => void;
}

export function FieldSheet({ header, onChoose, onClose }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const matches = [...SALE_FIELDS].filter(([, { label, headers }]) =>
    fold([label[language], ...headers].join()).includes(fold(typed)),
  );
  return (
    <Sheet isTall title={header} onClose={onClose}>
      <Field
        label={t('findField')}
        hint={t('remembered')}
        icon="search"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      <RowGroup>
        <Row icon="eye-off-outline" label={t('notStored')} onPress={() => onChoose(null)} />
        {matches.map(([key, { label }]) => (
          <Row key={key} label={label[language]} onPress={() => onChoose(key)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
