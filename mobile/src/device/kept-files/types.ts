/** Files that outlive a restart, by name: in the documents folder on a phone, in IndexedDB on the web. */
export interface KeptFiles {
  /** Takes over a temporary file, whose own address may then stop working. */
  keep: (name: string, uri: string) => Promise<void>;
  /** An address that holds until the app closes, or null when the file is gone. */
  uriOf: (name: string) => Promise<string | null>;
  drop: (name: string) => Promise<void>;
  dropAll: () => Promise<void>;
  /** Equal for two files of the same content. */
  fingerprintOf: (uri: string) => Promise<string>;
}
