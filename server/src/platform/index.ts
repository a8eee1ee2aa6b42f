// What a feature may use of the platform.
export { sharedCache, type SharedCache } from './cache';
export { transaction, type Context } from './context';
export { json, statements, type Database, type Migration, type Tables } from './database/schema';
export {
  ApiError,
  conflict,
  forbidden,
  InputError,
  invalidField,
  notFound,
  tooOften,
} from './errors';
export { defineTask, type Feature, type Task } from './feature';
export { decodeCursor, pageFrom, wholeList } from './http/paging';
export type { Api, Authenticate, FileReply, Viewer } from './http/request';
export {
  defineEvent,
  defineJob,
  emit,
  enqueue,
  onEvent,
  scheduled,
  type Event,
  type Job,
} from './jobs';
export { seededRandom, type Random } from './random';
export { hashOf, matchesSignature, sign } from './signing';
export { startWorker } from './worker';
export { PDF_COLOURS, PDF_MARGIN, renderPdf } from './pdf';
