import type { ReactNode } from 'react';

import { asMember, useUser } from '@/auth';

import type { IconName } from './Icon';
import { EmptyState } from './States';
import { useStrings } from './strings';

/** Shows a guest what signing in would open here, and brings them back afterwards. */
export function MembersOnly({
  icon = 'person-outline',
  title,
  children,
}: {
  icon?: IconName;
  title?: string;
  children: ReactNode;
}): ReactNode {
  const t = useStrings();
  if (useUser()) return children;
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('signInFirst')}
      hint={t('signInHint')}
      action={{ label: t('signIn'), onPress: asMember }}
    />
  );
}
