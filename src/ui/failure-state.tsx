import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { messageFor } from '@/core/refusal';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface FailureStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  children?: ReactNode;
}

export function FailureState({ title, error, onRetry, children }: FailureStateProps): ReactNode {
  const message = messageFor(error, 'Nothing that you saved has been changed.');
  return (
    <EmptyState icon={TriangleAlert} title={title} message={message}>
      <Button label="Try again" kind="primary" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
