import type { AppendFile } from './types';

export const appendFile: AppendFile = async (form, { uri, name }) =>
  form.append('file', await (await fetch(uri)).blob(), name);
