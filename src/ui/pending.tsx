import type { ReactNode } from 'react';

import { CardSkeletons } from './card-skeletons';
import { FailureState } from './failure-state';

interface PendingProps {
  query: { error: Error | null; refetch: () => unknown };
  failureTitle: string;
}

/** Takes the place of a list that has no data yet: skeletons, or why it failed. */
export function Pending({ query, failureTitle }: PendingProps): ReactNode {
  if (!query.error) return <CardSkeletons />;
  return <FailureState title={failureTitle} error={query.error} onRetry={query.refetch} />;
}
