export interface TokenStore {
  read: () => string | null;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}
