import { createStore, type StoreApi } from 'zustand/vanilla';

type NoticeState = {
  /** A short message that is shown over the current screen. */
  toastMessage: string | null;
  /** The keys of the records that were quarantined and have not yet been reported to the user. */
  quarantinedKeys: string[];
};

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>(() => ({ toastMessage: null, quarantinedKeys: [] }));
}
