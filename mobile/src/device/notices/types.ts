export interface SystemNotice {
  id: string;
  title: string;
  body: string;
  link: string;
}

/** The system's own notifications. */
export interface SystemNotices {
  /** Call at a moment when the reason is plain, such as on saving a search. */
  askPermission: () => Promise<void>;
  /** False if the system would not show it. */
  show: (notice: SystemNotice) => Promise<boolean>;
  /** Hears taps, also the one that launched the app. */
  onOpen: (listener: (notice: Pick<SystemNotice, 'id' | 'link'>) => void) => () => void;
  clear: () => Promise<void>;
}
