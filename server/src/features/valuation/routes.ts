import { id } from '@kvadrat/core/api';
import { formatKm } from '@kvadrat/core/local';
import {
  createValuation,
  deleteValuation,
  describeProperty,
  getAccuracy,
  getListingValuation,
  getValuation,
  getValuationPdf,
  listMyValuations,
  previewValuation,
  setValuationShared,
  VALUATION_TEXTS,
} from '@kvadrat/core/valuation';

import { ApiError, type Api } from '#platform';

import { valuationPdf } from './pdf';
import { findValuation, forgetValuation, keepValuation, setShared, valuationsOf } from './records';
import { measuredAccuracy, valueListing, valueProperty } from './valuing';

export function routes(api: Api): void {
  api.handle(createValuation, async ({ ctx, body, viewer, commit }) => {
    const result = await valueProperty(ctx, body, viewer?.id);
    return commit((ctx) => keepValuation(ctx, result, viewer?.id));
  });
  api.handle(previewValuation, ({ ctx, body, viewer }) => valueProperty(ctx, body, viewer?.id));
  api.handle(getListingValuation, ({ ctx, params, viewer }) =>
    valueListing(ctx, params.id, viewer?.id),
  );
  api.handle(getAccuracy, ({ ctx }) => measuredAccuracy(ctx));

  api.handle(listMyValuations, ({ ctx, query, viewer }) =>
    valuationsOf(ctx, viewer.id, query.cursor),
  );
  api.handle(getValuation, ({ ctx, params, viewer }) => findValuation(ctx, params.id, viewer?.id));
  api.handle(setValuationShared, ({ ctx, params, body, viewer }) =>
    setShared(ctx, params.id, viewer.id, body.is_shared),
  );
  api.handle(deleteValuation, async ({ ctx, params, viewer }) => {
    await forgetValuation(ctx, params.id, viewer.id);
    return { ok: true };
  });

  api.handle(getValuationPdf, async ({ ctx, params, query, viewer, language }) => {
    const record = await findValuation(ctx, params.id, viewer?.id);
    return {
      bytes: await valuationPdf(record, query.language ?? language),
      type: 'application/pdf',
      downloadAs: `kvadrat-${record.valued_on}.pdf`,
    };
  });

  api.previewLink('/valuation/:id', async (ctx, params) => {
    const wanted = id.safeParse(params.id).data;
    if (!wanted) return null;
    try {
      const record = await findValuation(ctx, wanted);
      const outcome =
        record.status === 'ok' ? formatKm(record.total, 'bs') : VALUATION_TEXTS.notEnough.bs;
      return {
        title: `${VALUATION_TEXTS.title.bs}: ${outcome}`,
        description: `${describeProperty(record.inputs, 'bs')} · ${record.place_name}`,
      };
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    }
  });
}
