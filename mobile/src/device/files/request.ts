import { sessionToken } from '@/auth';
import { SERVER_URL } from '@/config';
import { currentLanguage } from '@/i18n';

export function requestFor(apiPath: string): { url: string; headers: Record<string, string> } {
  const token = sessionToken();
  return {
    url: `${SERVER_URL}/api${apiPath.replace(/^\/api\//, '/')}`,
    headers: {
      'Accept-Language': currentLanguage(),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  };
}
