export { absoluteUrl, call, connectSession, PATIENCE_MS, type CallOptions } from './client';
export { failureMessage, RequestFailure, toFailure } from './failure';
export { queryOf, refresh, useOnline, usePagedRoute, useRoute, useServiceInfo } from './queries';
export { forgetCachedData, queryClient, QueryProvider } from './QueryProvider';
