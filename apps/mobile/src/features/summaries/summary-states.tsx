import { LockedFeature } from '@/features/paywall';

export const UNAVAILABLE_MESSAGE = 'Summary unavailable on this device';
export const PENDING_MESSAGE = 'Writing your summary…';

export function LockedSummaries() {
  return (
    <LockedFeature
      feature="summaries"
      title="Your month, told back to you"
      message="When a month ends, Weft Pro writes a short account of its themes, moods and turning points, on this device."
    />
  );
}
