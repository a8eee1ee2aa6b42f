import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// Real sales, places and photos are not part of the project. Checks that need them skip without them.
const FOLDER =
  process.env.REFERENCE_DATA ?? fileURLToPath(new URL('../../../../shared/data', import.meta.url));

export const HAS_REFERENCE = existsSync(FOLDER);
export const referencePath = (path: string): string => join(FOLDER, path);
