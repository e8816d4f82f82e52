import type { ReactNode } from 'react';

import { BadLink } from '@/widgets/bad-link';

export function NotFoundScreen(): ReactNode {
  return <BadLink />;
}
