import { useState } from 'react';
import { useRuntime, useTickValue } from '../../state/runtimeContext';
import { SECOND_MS } from '../../time/durations';

const PAGE_DURATION_MS = 10 * SECOND_MS;

/** Steps through `pageCount` pages in a loop, starting at the first. */
export function usePageIndex(pageCount: number): number {
  const [startedAt] = useState(useRuntime().now.get);
  return useTickValue(
    now =>
      Math.floor(Math.abs(now - startedAt) / PAGE_DURATION_MS) %
      Math.max(1, pageCount),
  );
}
