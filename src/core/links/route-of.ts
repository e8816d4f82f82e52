import type { Destination } from '@/core/destination';
import { routes } from '@/core/routes';

import { linkPath } from './write-link';

/** The path inside the app. A Trail stays in the fragment, which a browser sends to no host. */
export function routeOf(destination: Destination): string {
  return destination.kind === 'place' ? routes.map(destination) : linkPath(destination);
}
