import type { Language } from '@kvadrat/core/local';
import type { ReactElement } from 'react';

import { endSession, useUser } from '@/auth';
import { chooseLanguage, useLanguage } from '@/i18n';
import { Card, ChoiceChips, Row, RowGroup, showFailure } from '@/ui';

import { useStrings } from '../strings';

const LANGUAGE_NAMES: { value: Language; label: string }[] = [
  { value: 'bs', label: 'Bosanski' },
  { value: 'en', label: 'English' },
];

export function AccountSettings(): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const user = useUser();
  return (
    <>
      <Card>
        <ChoiceChips
          label={t('language')}
          options={LANGUAGE_NAMES}
          value={language}
          onChange={chooseLanguage}
        />
      </Card>
      {user && (
        <RowGroup>
          <Row
            icon="log-out-outline"
            label={t('signOut')}
            isDestructive
            onPress={() => void endSession().catch(showFailure)}
          />
        </RowGroup>
      )}
    </>
  );
}
