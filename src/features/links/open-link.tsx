import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import type { ParsedInput } from '@/core/links/parse-input';
import { routeOf } from '@/core/links/route-of';
import { routes } from '@/core/routes';
import { BadLink } from '@/widgets/bad-link';

/** Goes where a link leads, with only the Map behind it. */
export function OpenLink({ link }: { link: ParsedInput }): ReactNode {
  useEffect(() => {
    if (link.kind === 'refusal') return;
    // A map link may hold only a name.
    const route = link.kind === 'text' ? routes.placeSearch(link.text) : routeOf(link.destination);
    if (link.kind !== 'text' && link.destination.kind === 'place') return router.dismissTo(route);
    router.dismissTo(routes.map());
    router.push(route);
  }, [link]);

  return link.kind === 'refusal' && <BadLink message={link.message} />;
}
