import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { systemChromium } from './chromium.mjs';
import { announce, ROOT, run } from './steps.mjs';

const STEPS = {
  'Lint and format': 'npm run -s lint',
  Types: 'npm run -s types',
  Build: 'node scripts/build.mjs',
  'Core and server tests': 'npx vitest run',
  'App tests, under the iOS and Android presets': 'npx jest --config mobile/jest.config.js',
  ...(!systemChromium() && { 'Getting a Chromium': 'npx playwright install chromium' }),
  'Browser tests': 'npx playwright test',
};

for (const [step, command] of Object.entries(STEPS)) {
  announce(step);
  run(command);
}

if (!existsSync(process.env.REFERENCE_DATA ?? join(ROOT, '../shared/data'))) {
  announce(
    'No reference data here, so the checks on real sales, register files, places and photos were skipped.',
  );
}
