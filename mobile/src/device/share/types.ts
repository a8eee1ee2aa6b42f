export interface Link {
  title: string;
  text: string;
  url: string;
}

/** `offered`: the system's share sheet opened. `copied`: there is none, so the link is on the clipboard. */
export type ShareLink = (link: Link) => Promise<'offered' | 'copied'>;
