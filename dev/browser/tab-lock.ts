const LOCK_NAME = 'weft.database';
const NOTICE_DELAY_MS = 500;

/** Resolves when no other tab has the preview open: the browser's SQLite allows one connection. */
export function acquireTabLock(): Promise<void> {
  const notice = document.getElementById('other-tab-notice');
  const timer = setTimeout(() => notice?.removeAttribute('hidden'), NOTICE_DELAY_MS);
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timer);
      notice?.remove();
      resolve();
      // The lock is held until the page is closed.
      return new Promise(() => undefined);
    });
  });
}
