import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { FAILURE_MESSAGES, type YouTubeFailure } from '@/core/youtube-failure';
import { Notice } from '@/ui/notice';

/** Of the others, being offline retries by itself, and the rest would only fail again. */
const WORTH_RETRYING: YouTubeFailure[] = [
  'timeout',
  'burst',
  'network',
  'serverError',
  'badResponse',
];

interface FailureNoticeProps {
  failure: YouTubeFailure;
  onRetry?: () => void;
}

export function FailureNotice({ failure, onRetry }: FailureNoticeProps): ReactNode {
  const retry = WORTH_RETRYING.includes(failure) ? onRetry : undefined;
  return (
    <Notice
      icon={failure === 'offline' ? CloudOff : TriangleAlert}
      message={FAILURE_MESSAGES[failure]}
      action={retry && { label: 'Try again', onPress: retry }}
    />
  );
}
