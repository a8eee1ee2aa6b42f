import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from './types';

/** Offers every kind of file, since phones disagree about the type of a CSV. Null if none is chosen. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!file) return null;
  const { uri, name, size, mimeType = 'application/octet-stream' } = file;
  return { uri, name, size, type: mimeType };
}
