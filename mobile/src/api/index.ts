export { absoluteUrl, call, connectSession, type CallOptions } from './client';
export { failureMessage, RequestFailure } from './failure';
export { queryOf, refresh, useOnline, usePagedRoute, useRoute, useServiceInfo } from './queries';
export { forgetCachedData, queryClient, QueryProvider } from './QueryProvider';
