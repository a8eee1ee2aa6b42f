import type { Language } from '@kvadrat/core/local';
import type { ReactElement } from 'react';

import { useUser } from '@/auth';
import { chooseLanguage, useLanguage } from '@/i18n';
import { Card, ChoiceChips } from '@/ui';

import { useStrings } from '../strings';
import { SignOut } from './SignOut';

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
      {user && <SignOut />}
    </>
  );
}
