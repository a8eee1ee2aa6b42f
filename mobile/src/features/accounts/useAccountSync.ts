import { getMe, updateMe } from '@kvadrat/core/accounts';
import { useEffect } from 'react';

import { call, useRoute } from '@/api';
import { rememberUser, useUser } from '@/auth';
import { useLanguage } from '@/i18n';

/** Keeps the stored member current, and tells the server which language to write to them in. */
export function useAccountSync(): void {
  const userId = useUser()?.id;
  const language = useLanguage();
  const { data: fresh, refetch } = useRoute(getMe, {}, { enabled: Boolean(userId) });
  useEffect(() => {
    if (!fresh || fresh.id !== userId) return;
    rememberUser(fresh);
    // If this fails it is tried again the next time the member is fetched.
    if (fresh.language !== language)
      call(updateMe, { body: { language } }).then(
        () => refetch(),
        () => undefined,
      );
  }, [fresh, userId, language, refetch]);
}
