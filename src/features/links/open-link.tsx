import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import type { ParsedInput } from '@/core/links/parse-input';
import { routeOf } from '@/core/links/route-of';
import { routes } from '@/core/routes';
import { BadLink } from '@/widgets/bad-link';

/** Goes where a link leads, with only the Map behind it. */
export function OpenLink({ link }: { link: ParsedInput }): ReactNode {
  useEffect(() => {
    if (link.kind !== 'destination') return;
    const route = routeOf(link.destination);
    if (link.destination.kind === 'place') return router.dismissTo(route);
    router.dismissTo(routes.map());
    router.push(route);
  }, [link]);

  if (link.kind === 'destination') return null;
  return <BadLink message={link.kind === 'refusal' ? link.message : undefined} />;
}
