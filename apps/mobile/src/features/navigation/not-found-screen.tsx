import { MissingContentScreen } from '@/shared/components/missing-content-screen';

export function NotFoundScreen() {
  return (
    <MissingContentScreen title="There’s no page here" message="The link may be out of date." />
  );
}
