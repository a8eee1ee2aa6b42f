import type { CrashReports } from './types';

interface BugsnagClient {
  setUser: (id?: string) => void;
}

// Only the user's id may leave the device: request and console breadcrumbs could carry more.
export const PRIVATE_REPORTS = { enabledBreadcrumbTypes: [], generateAnonymousId: false };

export function crashReportsFrom(
  startClient: (apiKey: string) => Promise<BugsnagClient>,
): CrashReports {
  let client: Promise<BugsnagClient | null> = Promise.resolve(null);
  return {
    start(apiKey) {
      if (apiKey) client = startClient(apiKey).catch(() => null);
    },
    identify: (userId) => void client.then((started) => started?.setUser(userId)),
  };
}
