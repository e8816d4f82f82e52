import { Component, type ReactNode } from 'react';

import { Button } from '@/ui/button';
import { FailureState } from '@/ui/failure-state';
import { goToMap } from '@/ui/navigation';

import { Backdrop } from './backdrop';

export function ScreenFailure({ error, retry }: { error: unknown; retry: () => void }): ReactNode {
  return (
    <Backdrop>
      <FailureState title="This screen stopped working" error={error} onRetry={retry}>
        <Button label="Go to the Map" onPress={goToMap} />
      </FailureState>
    </Backdrop>
  );
}

interface BoundaryState {
  failure: { error: unknown } | null;
}

/** An error in one screen leaves the others working. */
export class ScreenBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <ScreenFailure error={failure.error} retry={() => this.setState({ failure: null })} />;
  }
}
