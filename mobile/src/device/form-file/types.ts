/** A file on this device: a `file:` address on a phone, a `blob:` or `data:` one on the web. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export type AppendFile = (form: FormData, file: LocalFile) => Promise<void>;
