import Bugsnag from '@bugsnag/expo';

import { crashReportsFrom, PRIVATE_REPORTS } from './reporter';

export const crashReports = crashReportsFrom(async (apiKey) =>
  Bugsnag.start({ apiKey, ...PRIVATE_REPORTS }),
);
