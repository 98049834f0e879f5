import type { IconGlyph } from '../ui/Icon';
import { StateMessage } from '../ui/StateMessage';
import { SyncBanner } from './SyncBanner';
import { useSyncSummary } from './useSyncSummary';

interface EmptyMosqueContentProps {
  icon: IconGlyph;
  title: string;
  message: string;
}

/** The state of a list for which the mosque has published nothing. */
export function EmptyMosqueContent(props: EmptyMosqueContentProps) {
  const { state, syncAction } = useSyncSummary();
  return (
    <>
      <SyncBanner />
      <StateMessage
        {...props}
        action={state === 'FRESH' ? syncAction : undefined}
      />
    </>
  );
}
