import { useEffect, useState, type ReactElement } from 'react';

import { resumeAfterSignIn } from '@/auth';
import { Card, Header, Screen, ScrollBody } from '@/ui';

import { useStrings } from '../strings';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen(): ReactElement {
  const t = useStrings();
  const [{ email, isSent }, setProgress] = useState({ email: '', isSent: false });
  useEffect(() => resumeAfterSignIn, []);
  return (
    <Screen>
      <Header
        title={t('title')}
        onBack={isSent ? () => setProgress({ email, isSent: false }) : undefined}
      />
      <ScrollBody>
        <Card>
          {isSent ? (
            <CodeForm email={email} />
          ) : (
            <EmailForm email={email} onSent={(to) => setProgress({ email: to, isSent: true })} />
          )}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
