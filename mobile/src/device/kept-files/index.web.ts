import { clear, createStore, del, get, set } from 'idb-keyval';

import type { KeptFiles } from './types';

const store = createStore('kvadrat-kept-files', 'files');
const addresses = new Map<string, string>();

const read = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

function forgetAddress(name: string): void {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

export const keptFiles: KeptFiles = {
  async keep(name, uri) {
    // Safari's private windows store bytes, but no blobs.
    await set(name, await (await read(uri)).arrayBuffer(), store);
    addresses.set(name, uri);
  },
  async uriOf(name) {
    const bytes = addresses.has(name) ? undefined : await get<ArrayBuffer>(name, store);
    if (bytes && !addresses.has(name)) addresses.set(name, URL.createObjectURL(new Blob([bytes])));
    return addresses.get(name) ?? null;
  },
  async drop(name) {
    forgetAddress(name);
    await del(name, store);
  },
  async dropAll() {
    [...addresses.keys()].forEach(forgetAddress);
    await clear(store);
  },
  async fingerprintOf(uri) {
    const digest = await crypto.subtle.digest('SHA-256', await (await read(uri)).arrayBuffer());
    return btoa(String.fromCharCode(...new Uint8Array(digest)));
  },
};
