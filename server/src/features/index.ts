import type { Feature } from '#platform';

import { accounts } from './accounts';
import { alerts } from './alerts';
import { listings } from './listings';
import { market } from './market';
import { media } from './media';
import { notifications } from './notifications';
import { places } from './places';
import { register } from './register';
import { search } from './search';
import { service } from './service';
import { stays } from './stays';
import { valuation } from './valuation';

export { authenticate } from './accounts';

/** In import order: each may rely on the tables and sample data of those before it. */
export const FEATURES: Feature[] = [
  service,
  places,
  accounts,
  media,
  notifications,
  register,
  listings,
  valuation,
  stays,
  search,
  alerts,
  market,
];
