import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { parseAddress } from '@/core/links/parse-input';
import { BadLink } from '@/widgets/bad-link';

import { TrailPreview } from './trail-preview';

/** The fragment is the whole Trail, so a reload needs nothing else and nothing is stored. */
export function SharedTrailScreen(): ReactNode {
  const { '#': payload = '' } = useLocalSearchParams<{ '#'?: string }>();
  const link = useMemo(() => parseAddress(`app://trail#${payload}`, null), [payload]);
  if (link.kind === 'destination' && link.destination.kind === 'trail') {
    return <TrailPreview key={payload} trail={link.destination.trail} />;
  }
  return <BadLink message={link.kind === 'refusal' ? link.message : undefined} />;
}
