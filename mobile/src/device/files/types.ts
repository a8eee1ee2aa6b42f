import type { LocalFile } from '../form-file/types';

export interface PickedDocument extends LocalFile {
  size?: number;
}

/** Saves what a route below /api answers, asking as the signed-in member. Throws if it is refused. */
export type SaveFromServer = (apiPath: string, fileName: string) => Promise<void>;
