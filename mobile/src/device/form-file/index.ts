import type { AppendFile } from './types';

export type { LocalFile } from './types';

// React Native's FormData streams a file from its address.
export const appendFile: AppendFile = async (form, file) =>
  form.append('file', file as unknown as Blob);
