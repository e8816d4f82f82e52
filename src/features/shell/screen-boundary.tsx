import { router } from 'expo-router';
import { Component, type ReactElement, type ReactNode } from 'react';

import { routes } from '@/core/routes';
import { Button } from '@/ui/button';
import { FailureState } from '@/ui/failure-state';

import { Backdrop } from './backdrop';

export function ScreenFailure({ error, retry }: { error: unknown; retry: () => void }): ReactNode {
  return (
    <Backdrop>
      <FailureState title="This screen stopped working" error={error} onRetry={retry}>
        <Button label="Go to the Map" onPress={() => router.dismissTo(routes.map())} />
      </FailureState>
    </Backdrop>
  );
}

interface BoundaryState {
  failure: { error: unknown } | null;
}

class ScreenBoundary extends Component<{ children: ReactNode }, BoundaryState> {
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

/** A navigator's `screenLayout`: an error in one screen leaves the others working. */
export function withBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
