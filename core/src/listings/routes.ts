import { defineRoute, idParams } from '../api';
import { listing, newListing } from './listing';

export const createListing = defineRoute({
  method: 'POST',
  path: '/listings',
  summary: 'Post a listing, free of charge',
  access: 'member',
  creates: true,
  body: newListing,
  response: listing,
});

export const getListing = defineRoute({
  method: 'GET',
  path: '/listings/:id',
  summary: 'One listing',
  access: 'guest',
  params: idParams,
  response: listing,
});
