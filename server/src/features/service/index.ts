import { getHealth, getServiceInfo } from '@kvadrat/core/api';
import { ATTRIBUTES, listAttributes } from '@kvadrat/core/catalogue';
import { sql } from 'kysely';

import { wholeList, type Feature } from '#platform';

export const service: Feature = {
  name: 'service',
  routes(api) {
    api.handle(getHealth, async ({ ctx }) => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' };
    });

    api.handle(getServiceInfo, async ({ ctx: { isDemo, settings } }) => ({
      demo: isDemo,
      public_url: settings.PUBLIC_URL ?? null,
      map_tiles: settings.MAP_TILES_URL
        ? { url: settings.MAP_TILES_URL, credit: settings.MAP_TILES_CREDIT ?? '' }
        : null,
    }));

    api.handle(listAttributes, async ({ language }) =>
      wholeList(
        ATTRIBUTES.map((attribute) => ({
          ...attribute,
          label: attribute.label[language],
          types: [...attribute.types],
          deals: [...attribute.deals],
          values: attribute.kind === 'choice' ? [...attribute.options.keys()] : undefined,
        })),
      ),
    );
  },
};
