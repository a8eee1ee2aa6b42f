import { crashReportsFrom, PRIVATE_REPORTS } from './reporter';

export const crashReports = crashReportsFrom(async (apiKey) => {
  const { default: Bugsnag } = await import('@bugsnag/browser');
  return Bugsnag.start({ apiKey, collectUserIp: false, ...PRIVATE_REPORTS });
});
