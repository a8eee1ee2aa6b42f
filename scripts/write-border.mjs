// Rewrites the country's outline from Natural Earth's 1:10m countries.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { feature } from 'topojson-client';

const BOSNIA_AND_HERZEGOVINA = '070';
const world = createRequire(import.meta.url)('world-atlas/countries-10m.json');
const country = world.objects.countries.geometries.find(({ id }) => id === BOSNIA_AND_HERZEGOVINA);
const [ring] = feature(world, country).geometry.coordinates;

writeFileSync(
  new URL('../core/src/geo/border.json', import.meta.url),
  `${JSON.stringify(ring.map((corner) => corner.map((degrees) => Number(degrees.toFixed(4)))))}\n`,
);
