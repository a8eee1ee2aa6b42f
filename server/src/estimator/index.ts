export { estimate } from './estimate';
export type { Sale, Subject } from './sale';
