import { fold } from '@kvadrat/core/local';
import * as contract from '@kvadrat/core/register';
import { z } from 'zod';

import { decodeCursor, type Api } from '#platform';

import { headerKey } from '../../tables';
import { placeTree } from '../places';
import { openImport, runImport } from './importing';
import {
  allExclusions,
  exclusionsPage,
  findImport,
  importsPage,
  reportCsv,
  summarise,
} from './reports';
import { overrule, undoImport } from './revising';
import { inThread, surroundingsOf } from './thread';

const DONE = { ok: true } as const;
const numberIn = (cursor?: string): number | undefined =>
  decodeCursor(cursor, z.tuple([z.int32()]))?.[0];

export function routes(api: Api): void {
  api.handle(contract.previewRegisterImport, ({ ctx, upload, language }) =>
    inThread(async (ask) => ask('preview', upload.bytes, await surroundingsOf(ctx), language)),
  );

  api.handle(contract.mapRegisterColumn, async ({ ctx, body: { header, field } }) => {
    await ctx.db
      .insertInto('registry_columns')
      .values({ header: headerKey(header), field })
      .onConflict((clash) => clash.column('header').doUpdateSet({ field }))
      .execute();
    return DONE;
  });

  api.handle(contract.mapRegisterPlace, async ({ ctx, body }) => {
    const { id: location_id } = (await placeTree.read(ctx)).get(body.location_id);
    await ctx.db
      .insertInto('registry_places')
      .values({ name: fold(body.name), location_id })
      .onConflict((clash) => clash.column('name').doUpdateSet({ location_id }))
      .execute();
    return DONE;
  });

  api.handle(contract.startRegisterImport, async ({ ctx, upload, commit }) => {
    // Stays unset when a twin of this request has opened the import.
    let number: number | undefined;
    const reply = await commit(async (ctx) => {
      const opened = await openImport(ctx, upload.name);
      number = opened.number;
      return { id: opened.id };
    });
    if (number)
      runImport(ctx, number, upload.bytes).catch((err: unknown) =>
        ctx.log.warn({ err }, 'an import was cut off'),
      );
    return reply;
  });

  api.handle(contract.listRegisterImports, ({ ctx, query, language }) =>
    importsPage(ctx, language, numberIn(query.cursor)),
  );

  api.handle(contract.getRegisterImport, async ({ ctx, params, language }) => {
    const found = await findImport(ctx, params.id);
    return { ...summarise(found, language), excluded: await allExclusions(ctx, found) };
  });

  api.handle(contract.getRegisterImportSummary, async ({ ctx, params, language }) =>
    summarise(await findImport(ctx, params.id), language),
  );

  api.handle(contract.listRegisterExclusions, async ({ ctx, params, query }) =>
    exclusionsPage(ctx, await findImport(ctx, params.id), numberIn(query.cursor)),
  );

  api.handle(contract.downloadRegisterReport, async ({ ctx, params, language }) => ({
    bytes: reportCsv(await allExclusions(ctx, await findImport(ctx, params.id)), language),
    type: 'text/csv; charset=utf-8',
    downloadAs: 'report.csv',
  }));

  api.handle(contract.undoRegisterImport, async ({ ctx, params }) => {
    await undoImport(ctx, params.id);
    return DONE;
  });

  api.handle(contract.overruleExclusion, async ({ ctx, params, body }) => {
    await overrule(ctx, params.id, body.is_overruled);
    return DONE;
  });
}
