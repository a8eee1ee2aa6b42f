import { randomUUID } from 'node:crypto';

import {
  archiveListing,
  confirmListing,
  countView,
  deleteDraft,
  deleteListing,
  findDuplicates,
  getDraft,
  getPriceHistory,
  listDrafts,
  listMyListings,
  markSold,
  relistListing,
  reportListing,
  saveDraft,
  withDrafts,
  type Draft,
  type OwnListing,
} from '@kvadrat/core/listings';

import { notFound, transaction, wholeList, type Api, type Context, type Viewer } from '#platform';

import { placeTree } from '../places';
import { changeDraft, closeDraft, draftsOf, findDraft, storeDraft } from './drafts';
import { editListing } from './editing';
import { favouriteRoutes } from './favourites';
import { previewListing } from './link-preview';
import { listingsOf, nearDuplicates, toOwnListing } from './owners-view';
import { publishDraft, publishListing } from './publishing';
import { priceHistoryOf, sellerOf, toListing } from './reading';
import { findRow, lockOwnRow, visibleRow, visibleTo } from './rows';
import { updateRow } from './saving';
import { ARCHIVED, erase, RELISTED, sell } from './statuses';
import type { ListingRow } from './tables';
import { recordView } from './views';

interface OwnersRequest {
  ctx: Context;
  viewer: Viewer;
  params: { id: string };
}

function changeOwn(
  { ctx, viewer, params }: OwnersRequest,
  change: (ctx: Context, row: ListingRow) => Promise<ListingRow>,
): Promise<OwnListing> {
  return transaction(ctx, async (ctx) =>
    toOwnListing(ctx, await change(ctx, await lockOwnRow(ctx, viewer.id, params.id))),
  );
}

/** The viewer's draft of this id, unless the id is a listing's. */
async function draftAsked({ ctx, viewer, params }: OwnersRequest): Promise<Draft | undefined> {
  const draft = await findDraft(ctx, viewer.id, params.id);
  return draft && !(await findRow(ctx, params.id)) ? draft : undefined;
}

function publicRoutes(api: Api): void {
  api.handle(withDrafts.get, async ({ ctx, viewer, params }) => {
    const found = await findRow(ctx, params.id);
    const draft = !found && viewer && (await findDraft(ctx, viewer.id, params.id));
    if (draft) return draft;
    const row = visibleTo(found, viewer?.id);
    if (row.owner_id === viewer?.id) return toOwnListing(ctx, row);
    const listing = toListing(row, await placeTree.read(ctx));
    return { ...listing, seller: await sellerOf(ctx, row.owner_id), own: null };
  });

  api.handle(getPriceHistory, async ({ ctx, viewer, params }) =>
    wholeList(await priceHistoryOf(ctx, await visibleRow(ctx, params.id, viewer?.id))),
  );

  api.handle(countView, async ({ ctx, viewer, params, address }) => {
    const { id, owner_id } = await visibleRow(ctx, params.id, viewer?.id);
    if (owner_id !== viewer?.id) await recordView(ctx, id, viewer?.id ?? address);
    return { ok: true };
  });

  api.handle(reportListing, ({ viewer, params, body, commit }) =>
    commit(async (ctx) => {
      const { id } = await visibleRow(ctx, params.id);
      const report = { ...body, created_at: ctx.now().toISOString() };
      await ctx.db
        .insertInto('listing_reports')
        .values({ listing_id: id, reporter_id: viewer.id, ...report })
        .onConflict((clash) => clash.columns(['listing_id', 'reporter_id']).doUpdateSet(report))
        .execute();
      return { ok: true };
    }),
  );

  api.previewLink('/listing/:id', previewListing);
}

function ownersRoutes(api: Api): void {
  api.handle(withDrafts.create, ({ viewer, body, commit }) =>
    commit(async (ctx) =>
      body.status === 'draft'
        ? storeDraft(ctx, viewer.id, randomUUID(), { ...body, edited_at: ctx.now().toISOString() })
        : toOwnListing(ctx, await publishListing(ctx, viewer.id, body)),
    ),
  );

  api.handle(withDrafts.update, async (request) => {
    const { ctx, viewer, body, language } = request;
    const draft = await draftAsked(request);
    if (!draft) return changeOwn(request, (ctx, row) => editListing(ctx, row, body));
    return transaction(ctx, async (ctx) => {
      const changed = await changeDraft(ctx, viewer.id, draft, body);
      if (body.status !== 'active') return changed;
      return toOwnListing(ctx, await publishDraft(ctx, viewer.id, changed, language));
    });
  });

  api.handle(deleteListing, async (request) => {
    const { ctx, viewer, params } = request;
    const draft = await draftAsked(request);
    await transaction(ctx, async (ctx) =>
      draft
        ? closeDraft(ctx, viewer.id, draft.id)
        : erase(ctx, await lockOwnRow(ctx, viewer.id, params.id)),
    );
    return { ok: true };
  });

  api.handle(markSold, (request) =>
    changeOwn(request, (ctx, row) => sell(ctx, row, request.body.sold_price_bam)),
  );
  api.handle(archiveListing, (request) =>
    changeOwn(request, (ctx, row) => updateRow(ctx, row, ARCHIVED)),
  );
  api.handle(relistListing, (request) =>
    changeOwn(request, (ctx, row) => updateRow(ctx, row, RELISTED)),
  );
  api.handle(confirmListing, (request) =>
    changeOwn(request, (ctx, row) => updateRow(ctx, row, {})),
  );

  api.handle(listMyListings, ({ ctx, viewer, query }) => listingsOf(ctx, viewer.id, query));
  api.handle(findDuplicates, async ({ ctx, viewer, body }) =>
    wholeList(await nearDuplicates(ctx, viewer.id, body)),
  );
}

function draftRoutes(api: Api): void {
  api.handle(saveDraft, ({ ctx, viewer, params, body }) =>
    transaction(ctx, (ctx) => storeDraft(ctx, viewer.id, params.id, body)),
  );
  api.handle(listDrafts, ({ ctx, viewer, query }) => draftsOf(ctx, viewer.id, query.cursor));
  api.handle(getDraft, async ({ ctx, viewer, params }) => {
    const draft = await findDraft(ctx, viewer.id, params.id);
    if (!draft) throw notFound();
    return draft;
  });
  api.handle(deleteDraft, async ({ ctx, viewer, params }) => {
    await transaction(ctx, (ctx) => closeDraft(ctx, viewer.id, params.id));
    return { ok: true };
  });
}

export function routes(api: Api): void {
  publicRoutes(api);
  ownersRoutes(api);
  draftRoutes(api);
  favouriteRoutes(api);
}
