import { useEffect } from 'react';
import { create } from 'zustand';

const useModalCount = create(() => 0);

/** Counts the calling sheet or dialog as open while it is mounted. */
export function useModalRegistration(): void {
  useEffect(() => {
    useModalCount.setState((count) => count + 1, true);
    return () => useModalCount.setState((count) => count - 1, true);
  }, []);
}

/** While true, the screens behind the modal are hidden from screen readers. */
export function useIsModalOpen(): boolean {
  return useModalCount((count) => count > 0);
}
