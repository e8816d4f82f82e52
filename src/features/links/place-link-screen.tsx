import { useState, type ReactNode } from 'react';

import { readPageLink } from '@/widgets/page-link';

import { OpenLink } from './open-link';

/** The web page of a place link. On a phone, links arrive at `ArrivalScreen`. */
export function PlaceLinkScreen(): ReactNode {
  const [link] = useState(readPageLink);
  return <OpenLink link={link} />;
}
