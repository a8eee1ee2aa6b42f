import { Directory, File, Paths } from 'expo-file-system';

import type { KeptFiles } from './types';

// iOS moves an app's folders at each update, so only names are stored, never addresses.
const folder = (): Directory => new Directory(Paths.document, 'kept');
const fileNamed = (name: string): File => new File(folder(), name);

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const keptFiles: KeptFiles = {
  async keep(name, uri) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileNamed(name));
  },
  uriOf: async (name) => (fileNamed(name).exists ? fileNamed(name).uri : null),
  drop: async (name) => remove(fileNamed(name)),
  dropAll: async () => remove(folder()),
  fingerprintOf: async (uri) => new File(uri).md5 ?? uri,
};
