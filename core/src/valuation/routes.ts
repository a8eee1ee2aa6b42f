import { z } from 'zod';

import { defineRoute, done, idParams, pageOf, pageQuery } from '../api';
import { refusingMisplacedFacts } from '../catalogue';
import { LANGUAGES } from '../local';
import {
  accuracy,
  listingValuation,
  valuation,
  valuationInput,
  valuationRecord,
} from './valuation';

export const createValuation = defineRoute({
  method: 'POST',
  path: '/valuations',
  summary: 'Value a property from the register sales near it, and keep the result',
  access: 'guest',
  creates: true,
  body: refusingMisplacedFacts(valuationInput),
  response: valuationRecord,
});

export const previewValuation = defineRoute({
  method: 'POST',
  path: '/valuations/preview',
  summary: 'Value a property and keep nothing',
  access: 'guest',
  body: refusingMisplacedFacts(valuationInput),
  response: valuation,
});

export const getAccuracy = defineRoute({
  method: 'GET',
  path: '/valuations/accuracy',
  summary: 'How well the latest sales of this register are valued from the earlier ones',
  access: 'guest',
  response: accuracy,
});

export const getValuation = defineRoute({
  method: 'GET',
  path: '/valuations/:id',
  summary: 'A valuation as it was made: your own, or a shared one',
  access: 'guest',
  params: idParams,
  response: valuationRecord,
});

export const getValuationPdf = defineRoute({
  method: 'GET',
  path: '/valuations/:id/pdf',
  summary: 'The same as a one-page PDF',
  access: 'guest',
  params: idParams,
  query: z.object({ language: z.enum(LANGUAGES).optional() }),
  response: 'file',
  rateShare: 0.1,
});

export const setValuationShared = defineRoute({
  method: 'PUT',
  path: '/valuations/:id/sharing',
  summary: 'Open your valuation to anyone with its link, or close it again',
  access: 'member',
  params: idParams,
  body: z.object({ is_shared: z.boolean() }),
  response: valuationRecord,
});

export const deleteValuation = defineRoute({
  method: 'DELETE',
  path: '/valuations/:id',
  summary: 'Delete your valuation',
  access: 'member',
  params: idParams,
  response: done,
});

export const listMyValuations = defineRoute({
  method: 'GET',
  path: '/me/valuations',
  summary: 'Your valuations, newest first',
  access: 'member',
  query: pageQuery,
  response: pageOf(valuationRecord),
});

export const getListingValuation = defineRoute({
  method: 'GET',
  path: '/listings/:id/valuation',
  summary: 'The estimate beside the asking price of a listing for sale',
  access: 'guest',
  params: idParams,
  response: listingValuation,
});
